import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ListGroup from "@/components/ListGroup";
import PersonRow from "@/components/PersonRow";
import Row from "@/components/Row";
import SectionHeader from "@/components/SectionHeader";
import { AvailabilityBadge } from "@/features/directory";
import { JobOverviewList, SiteCard } from "@/features/sites";
import { formatTimestamp } from "@/utils/dates";

function SiteSection({ sites, siteCount }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t("sites.title")}
        actionLabel={t("sites.add")}
        onAction={() => router.push("/sites/new")}
      />
      {sites.map((site) => (
        <SiteCard key={site.id} site={site} />
      ))}
      {siteCount > sites.length ? (
        <Button
          variant="tonal"
          size="small"
          label={t("common.seeAll")}
          onPress={() => router.push("/sites")}
        />
      ) : null}
    </>
  );
}

function OpenJobSection({ jobs }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t("dashboard.openJobs")}
        actionLabel={t("common.seeAll")}
        onAction={() => router.navigate("/seeker/jobs")}
      />
      <JobOverviewList jobs={jobs} showSite />
    </>
  );
}

function AvailabilitySection({ updates }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t("dashboard.availability")} />
      <ListGroup>
        {updates.map((update) => (
          <PersonRow
            key={update.workerId}
            name={update.name}
            subtitle={`${t(`common.skill.${update.skill}`)} · ${formatTimestamp(update.changedAt)}`}
            onPress={() => router.push(`/workers/${update.workerId}`)}
          >
            <Row>
              <AvailabilityBadge available={update.available} />
            </Row>
          </PersonRow>
        ))}
      </ListGroup>
    </>
  );
}

export default function DashboardSections({ dashboard }) {
  const { sites, siteCount, openJobs, availabilityUpdates } = dashboard;

  return (
    <>
      {sites.length > 0 ? <SiteSection sites={sites} siteCount={siteCount} /> : null}
      {openJobs.length > 0 ? <OpenJobSection jobs={openJobs} /> : null}
      {availabilityUpdates.length > 0 ? (
        <AvailabilitySection updates={availabilityUpdates} />
      ) : null}
    </>
  );
}
