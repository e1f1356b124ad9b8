import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import StatTile from "@/components/StatTile";
import TileGrid from "@/components/TileGrid";
import { HeadcountTile } from "@/features/sites";
import { formatNumber } from "@/utils/money";

export default function DashboardFigures({ dashboard }) {
  const { t } = useTranslation();
  const jobsWithApplicants = dashboard.openJobs.filter((job) => job.applicantCount > 0);
  const applicantsRoute =
    jobsWithApplicants.length === 1
      ? `/jobs/${jobsWithApplicants[0].id}/applicants`
      : "/seeker/jobs";

  return (
    <TileGrid>
      <HeadcountTile
        headcount={dashboard.headcount}
        onPress={() => router.navigate("/seeker/attendance")}
      />
      <StatTile
        icon="person-add"
        tone="blue"
        value={formatNumber(dashboard.applicantCount)}
        label={t("dashboard.newApplicants")}
        onPress={() => router.navigate(applicantsRoute)}
      />
      <StatTile
        icon="briefcase"
        tone="violet"
        value={formatNumber(dashboard.openJobCount)}
        label={t("dashboard.openJobs")}
        onPress={() => router.navigate("/seeker/jobs")}
      />
    </TileGrid>
  );
}
