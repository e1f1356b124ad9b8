import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Column from "@/components/Column";
import MetaItem from "@/components/MetaItem";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";
import { formatDateRange } from "@/utils/dates";

import JobBadges from "./JobBadges";
import JobHeading from "./JobHeading";
import JobStatusBadge from "./JobStatusBadge";

export default function OwnJobCard({ job }) {
  const { t } = useTranslation();
  const isPast = job.status === "closed" || job.status === "cancelled";
  const hiredLabel = t("jobs.own.hired", { hired: job.bookedCount, slots: job.slots });

  return (
    <Card>
      <Touchable onPress={() => router.push(`/jobs/${job.id}`)}>
        <Column gap="md">
          <JobHeading job={job} />
          <Row wrap gap="md">
            <MetaItem icon="calendar" label={formatDateRange(job.startDate, job.endDate)} />
            <MetaItem icon="people" label={hiredLabel} />
            {isPast ? <JobStatusBadge status={job.status} /> : <JobBadges job={job} />}
          </Row>
        </Column>
      </Touchable>
      {isPast ? (
        <Button
          label={t("jobs.manage.action.repost")}
          icon="repeat"
          variant="secondary"
          size="small"
          onPress={() => router.push(`/jobs/new?repostOf=${job.id}`)}
        />
      ) : (
        <ProgressBar percent={(100 * job.bookedCount) / job.slots} label={hiredLabel} />
      )}
      {job.applicantCount > 0 ? (
        <Button
          label={t("jobs.own.newApplicants", { count: job.applicantCount })}
          icon="person-add"
          variant="tonal"
          size="small"
          onPress={() => router.push(`/jobs/${job.id}/applicants`)}
        />
      ) : null}
    </Card>
  );
}
