import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import ListRow from "@/components/ListRow";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";

import { useWageOverview } from "../hooks/useWages";
import Amount from "@/components/Amount";

export default function PayRunSitePicker({ onSelect }) {
  const { t } = useTranslation();
  const query = useWageOverview();

  return (
    <Screen
      title={t("payments.run.title")}
      subtitle={t("payments.run.chooseSite")}
      back
      scroll={false}
    >
      <PagedList
        query={query}
        items={query.data?.sites.filter((site) => site.payableCount > 0) ?? []}
        skeleton={<SkeletonList variant="row" />}
        empty={
          <EmptyState icon="checkmark-done" tone="green" title={t("payments.sheet.nothingLeft")} />
        }
        renderItem={({ item: site }) => (
          <Card gap="sm" onPress={() => onSelect(site.id)}>
            <ListRow
              icon="business"
              title={site.name}
              subtitle={t("common.workerCount", { count: site.payableCount })}
              chevron
            >
              <Amount paise={site.payableAmount} inline />
            </ListRow>
            {site.overdueCount ? (
              <Badge
                tone="red"
                icon="alert-circle"
                label={t("payments.overdueCount", { total: site.overdueCount })}
              />
            ) : null}
          </Card>
        )}
      />
    </Screen>
  );
}
