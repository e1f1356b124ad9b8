import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import {
  getNewJobValues,
  getRepostValues,
  JobForm,
  useJob,
  useJobForm,
  usePostJob,
} from "@/features/jobs";
import { SiteSelectField, useSites } from "@/features/sites";
import SkeletonForm from "@/components/SkeletonForm";

function PostJobForm({ defaultValues }) {
  const { t } = useTranslation();
  const { form, wageGuide, allowLeave } = useJobForm(defaultValues);
  const mutation = usePostJob(form, (job) => {
    allowLeave();
    router.replace(`/jobs/${job.id}`);
  });

  return (
    <JobForm form={form} wageGuide={wageGuide} mutation={mutation}>
      <SiteSelectField control={form.control} rules={{ required: t("common.required") }} />
    </JobForm>
  );
}

function PostJobLoader({ query, getValues }) {
  const { t } = useTranslation();
  return query.data ? (
    <PostJobForm defaultValues={getValues(query.data)} />
  ) : (
    <Screen back title={t("jobs.form.postTitle")}>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}

function Repost({ jobId }) {
  return <PostJobLoader query={useJob(jobId)} getValues={getRepostValues} />;
}

function NewPost({ siteId }) {
  const getValues = (sites) => getNewJobValues(siteId ?? sites[0]?.id);
  return <PostJobLoader query={useSites()} getValues={getValues} />;
}

export default function PostJobScreen() {
  const { siteId, repostOf } = useLocalSearchParams();
  return repostOf ? <Repost jobId={repostOf} /> : <NewPost siteId={siteId} />;
}
