import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import EmptyState from "@/components/EmptyState";
import MetaItem from "@/components/MetaItem";
import PagedList from "@/components/PagedList";
import Row from "@/components/Row";
import { JobHeading } from "@/features/jobs";
import { formatDateRange } from "@/utils/dates";

import useOwnApplications from "../hooks/useOwnApplications";
import WithdrawButton from "./WithdrawButton";

const APPEARANCES = {
  pending: { icon: "hourglass", tone: "amber" },
  accepted: { icon: "checkmark-circle", tone: "green" },
  rejected: { icon: "close-circle", tone: "red" },
  withdrawn: { icon: "arrow-undo", tone: "grey" },
};

function ApplicationCard({ application: { id, status, job } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <JobHeading job={job} chevron={false} onPress={() => router.push(`/jobs/${job.id}`)} />
      <Row gap="md">
        <Column fill>
          <Row wrap gap="md">
            <Badge label={t(`applications.status.${status}`)} {...APPEARANCES[status]} />
            <MetaItem icon="calendar" label={formatDateRange(job.startDate, job.endDate)} />
          </Row>
        </Column>
        {status === "pending" ? <WithdrawButton applicationId={id} size="small" /> : null}
      </Row>
    </Card>
  );
}

/** The worker's applications, newest first. */
export default function ApplicationList({ header }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOwnApplications()}
      header={header}
      renderItem={({ item }) => <ApplicationCard application={item} />}
      empty={
        <EmptyState
          icon="paper-plane"
          title={t("applications.own.emptyTitle")}
          message={t("applications.own.emptyMessage")}
          actionLabel={t("jobs.search.title")}
          actionIcon="search"
          onAction={() => router.navigate("/worker/search")}
        />
      }
    />
  );
}
