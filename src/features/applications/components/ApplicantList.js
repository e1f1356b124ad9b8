import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Column from "@/components/Column";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import PagedList from "@/components/PagedList";
import SectionHeader from "@/components/SectionHeader";
import SuccessMoment from "@/components/SuccessMoment";
import { showToast } from "@/components/toast";
import { getJobTerms, getWorkerSearchHref } from "@/features/jobs";

import useApplicants from "../hooks/useApplicants";
import ApplicantCard from "./ApplicantCard";

function NoApplicants({ job, status }) {
  const { t } = useTranslation();
  const canInvite = status === "pending" && job.actions.includes("invite");
  return (
    <EmptyState
      icon="people"
      title={t(`applications.empty.${status}`)}
      message={canInvite ? t("applications.inviteHint") : undefined}
      actionLabel={canInvite ? t("jobs.manage.action.invite") : undefined}
      actionIcon="search"
      onAction={() => router.push(getWorkerSearchHref(job))}
    />
  );
}

export default function ApplicantList({ job, status }) {
  const { t } = useTranslation();
  const query = useApplicants(job.id, status);
  const [celebratedName, setCelebratedName] = useState(null);
  const firstOtherSkillId = query.items.find((applicant) => !applicant.isSkillMatch)?.id;
  const isWaitlist = status === "pending" && job.status === "filled" && query.items.length > 0;

  // A dialog for every hire would double the taps for a large crew.
  function announceHire({ name }) {
    const isFirstOrLast = job.bookedCount === 0 || job.slotsLeft === 1;
    if (isFirstOrLast) setCelebratedName(name);
    else showToast(t("applications.hired", { name }));
  }

  return (
    <>
      <PagedList
        query={query}
        onRefresh={() => invalidateTopics(["applications", "jobs"])}
        header={isWaitlist ? <Notice message={t("applications.waitlist")} /> : null}
        empty={<NoApplicants job={job} status={status} />}
        renderItem={({ item }) => (
          <Column gap="md">
            {item.id === firstOtherSkillId ? (
              <SectionHeader title={t("applications.otherSkills")} />
            ) : null}
            <ApplicantCard applicant={item} onHired={announceHire} />
          </Column>
        )}
      />
      <SuccessMoment
        visible={celebratedName !== null}
        title={t("applications.hired", { name: celebratedName })}
        message={getJobTerms(t, job)}
        onClose={() => setCelebratedName(null)}
      />
    </>
  );
}
