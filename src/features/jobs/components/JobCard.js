import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import MetaItem from "@/components/MetaItem";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";

import { formatWorkerDistance } from "../lib/jobText";
import JobBadges from "./JobBadges";
import JobHeading from "./JobHeading";

/** A job as a worker sees it. `pinCode` is the origin of a search away from home. */
function JobCard({ job, pinCode, style }) {
  const { t } = useTranslation();
  const isFeedJob = "distanceKm" in job;
  const href = pinCode ? `/jobs/${job.id}?pinCode=${pinCode}` : `/jobs/${job.id}`;

  return (
    <Card onPress={() => router.push(href)} style={style}>
      <JobHeading job={job} />
      <Row wrap gap="md">
        {isFeedJob ? (
          <MetaItem icon="navigate" label={formatWorkerDistance(t, job.distanceKm)} />
        ) : null}
        <MetaItem icon="calendar" label={formatDateRange(job.startDate, job.endDate)} />
        <MetaItem icon="people" label={t("jobs.slotsLeft", { count: job.slotsLeft })} />
        {isFeedJob ? null : <JobBadges job={job} />}
      </Row>
      {isFeedJob ? (
        <>
          <Divider />
          <Row wrap>
            <RatingLabel rating={job.seekerRating} />
            {job.hasApplied ? (
              <Badge icon="checkmark-circle" tone="violet" label={t("jobs.applied")} />
            ) : null}
            {job.paysOnTime ? (
              <Badge icon="shield-checkmark" tone="green" label={t("jobs.paysOnTime")} />
            ) : null}
            <JobBadges job={job} />
          </Row>
        </>
      ) : null}
    </Card>
  );
}

export default memo(JobCard);
