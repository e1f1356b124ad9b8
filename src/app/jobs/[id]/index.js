import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { WorkerJobActions, WorkerJobNotices } from "@/features/applications";
import { FollowButton } from "@/features/directory";
import {
  JobAboutCard,
  JobManagementList,
  JobOverview,
  JobSeekerCard,
  ShareJobButton,
  useJob,
} from "@/features/jobs";
import SkeletonDetail from "@/components/SkeletonDetail";

function JobFooter({ job }) {
  const { t } = useTranslation();
  if (job.workerView) return <WorkerJobActions job={job} />;

  const count = job.applicationCounts.pending;
  return (
    <Button
      label={count > 0 ? t("jobs.own.newApplicants", { count }) : t("applications.title")}
      icon="people"
      onPress={() => router.push(`/jobs/${job.id}/applicants`)}
    />
  );
}

export default function JobDetailScreen() {
  const { t } = useTranslation();
  const { id, pinCode } = useLocalSearchParams();
  const query = useJob(id, pinCode);
  const job = query.data;

  return (
    <Screen
      back
      title={t("jobs.detail.title")}
      right={job?.status === "open" ? <ShareJobButton job={job} /> : null}
      footer={job ? <JobFooter job={job} /> : null}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {() => (
          <>
            {job.workerView ? <WorkerJobNotices job={job} /> : null}
            <JobOverview job={job} />
            {job.workerView ? (
              <JobSeekerCard
                seeker={job.seeker}
                action={<FollowButton seekerId={job.seeker.id} />}
              />
            ) : null}
            <JobAboutCard job={job} />
            {job.workerView ? null : <JobManagementList job={job} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
