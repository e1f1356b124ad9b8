import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";

import useShareReport from "../hooks/useShareReport";

export default function ReportCard({ report, icon, tone, siteId, period }) {
  const { t } = useTranslation();
  const sharing = useShareReport(report);
  const title = t(`payments.reports.name.${report}`);
  const buttonLabel = t("payments.reports.share");

  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={t(`payments.reports.contents.${report}`)}
      />
      <Button
        label={buttonLabel}
        aria-label={`${title}: ${buttonLabel}`}
        icon="share-social"
        variant="tonal"
        loading={sharing.isPending}
        onPress={() => sharing.mutate({ siteId, period })}
      />
    </Card>
  );
}
