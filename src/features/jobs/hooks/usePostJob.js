import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import jobsApi from "../api/jobsApi";
import { cacheJob, JOB_TOPICS } from "../lib/jobCache";

export default function usePostJob(form, onPosted) {
  const { t } = useTranslation();
  const [id] = useClientId();
  return useApiMutation({
    mutationFn: (values) => jobsApi.postJob({ ...values, id }),
    topics: JOB_TOPICS,
    form,
    successMessage: t("jobs.form.posted"),
    onSuccess(job) {
      cacheJob(job);
      onPosted(job);
    },
  });
}
