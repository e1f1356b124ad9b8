import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { useWageOverview } from "@/features/payments";
import { ReportForm } from "@/features/reports";
import SkeletonForm from "@/components/SkeletonForm";

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { siteId } = useLocalSearchParams();
  const query = useWageOverview();

  return (
    <Screen title={t("payments.reports.title")} back>
      <QueryView query={query} skeleton={<SkeletonForm />}>
        {({ sites }) =>
          sites.length > 0 ? (
            <ReportForm sites={sites} initialSiteId={siteId} />
          ) : (
            <EmptyState
              icon="document-text"
              title={t("payments.reports.noSites")}
              actionLabel={t("payments.reports.addSite")}
              onAction={() => router.push("/sites/new")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
