import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { getEditValues, JobForm, useJob, useJobForm, useUpdateJob } from "@/features/jobs";
import { SiteSelectField } from "@/features/sites";
import SkeletonForm from "@/components/SkeletonForm";

function EditJobForm({ job }) {
  const { t } = useTranslation();
  const { form, wageGuide, allowLeave } = useJobForm(getEditValues(job));
  const mutation = useUpdateJob(job.id, form, () => {
    allowLeave();
    router.dismissTo(`/jobs/${job.id}`);
  });

  return (
    <JobForm form={form} wageGuide={wageGuide} mutation={mutation} isEdit>
      {job.applicationCounts.pending > 0 ? (
        <Notice tone="amber" message={t("jobs.form.changeTermsHint")} />
      ) : null}
      <SiteSelectField control={form.control} />
    </JobForm>
  );
}

export default function EditJobScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useJob(id);
  const job = query.data;

  if (!job) {
    return (
      <Screen back title={t("jobs.manage.action.edit")}>
        <QueryView query={query} skeleton={<SkeletonForm />} />
      </Screen>
    );
  }
  return job.workerView ? <Redirect href={`/jobs/${id}`} /> : <EditJobForm job={job} />;
}
