import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import OptionGroup from "@/components/OptionGroup";
import QueryView from "@/components/QueryView";
import Sheet from "@/components/Sheet";
import SkeletonList from "@/components/SkeletonList";

import useInviteWorker from "../hooks/useInviteWorker";
import useOwnJobs from "../hooks/useOwnJobs";
import { getJobTerms, getJobTitle } from "../lib/jobText";
import LoadMoreButton from "./LoadMoreButton";

function OpenInviteSheet({ workerId, workerName, skill, onClose }) {
  const { t } = useTranslation();
  const query = useOwnJobs("open");
  const invitation = useInviteWorker(workerId, () => onClose());
  const [chosenId, setChosenId] = useState(null);
  const defaultJob = query.items.find((job) => job.role === skill) ?? query.items[0];
  const jobId = chosenId ?? defaultJob?.id;
  const options = query.items.map((job) => ({
    value: job.id,
    skill: job.role,
    label: getJobTitle(t, job),
    description: getJobTerms(t, job),
  }));

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t("jobs.invite.title")}
      subtitle={workerName}
      footer={
        jobId ? (
          <Button
            label={t("jobs.invite.send")}
            icon="paper-plane"
            loading={invitation.isPending}
            onPress={() => invitation.mutate(jobId)}
          />
        ) : null
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} variant="row" />} compact>
        {() =>
          jobId ? (
            <OptionGroup options={options} value={jobId} onChange={setChosenId} />
          ) : (
            <EmptyState
              compact
              icon="briefcase"
              title={t("jobs.own.emptyTitle.open")}
              message={t("jobs.invite.postFirst")}
              actionLabel={t("jobs.form.postTitle")}
              actionIcon="add"
              onAction={() => router.push("/jobs/new")}
            />
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </Sheet>
  );
}

/** Loads the seeker's open jobs only while `visible`, and preselects one of the worker's `skill`. */
export default function InviteSheet({ visible, ...sheetProps }) {
  return visible ? <OpenInviteSheet {...sheetProps} /> : null;
}
