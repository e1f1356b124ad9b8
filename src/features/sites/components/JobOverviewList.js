import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import MetaItem from "@/components/MetaItem";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";

function JobRow({ job, showSite }) {
  const { t } = useTranslation();
  const dates = formatDateRange(job.startDate, job.endDate);
  const hasApplicants = job.status === "open" && job.applicantCount > 0;

  return (
    <ListRow
      skill={job.role}
      title={t(`common.skillTitle.${job.role}`)}
      subtitle={showSite ? job.siteName : null}
      onPress={() => router.push(hasApplicants ? `/jobs/${job.id}/applicants` : `/jobs/${job.id}`)}
    >
      <Row wrap>
        <MetaItem icon="calendar" label={dates} />
        <MetaItem
          icon="people"
          label={t("sites.hired", { hired: job.bookedCount, total: job.slots })}
        />
        {hasApplicants ? (
          <Badge
            tone="blue"
            icon="person-add"
            label={t("sites.applicantCount", { count: job.applicantCount })}
          />
        ) : null}
      </Row>
    </ListRow>
  );
}

export default function JobOverviewList({ jobs, showSite = false }) {
  return (
    <ListGroup>
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} showSite={showSite} />
      ))}
    </ListGroup>
  );
}
