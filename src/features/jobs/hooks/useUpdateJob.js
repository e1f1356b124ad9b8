import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";
import useApiMutation from "@/hooks/useApiMutation";

import jobsApi from "../api/jobsApi";
import { cacheJob, JOB_TOPICS } from "../lib/jobCache";

/** Asks first when the server says that the edit would withdraw pending applications. */
export default function useUpdateJob(id, form, onUpdated) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmWithdrawal(message, values) {
    const title = t("jobs.form.changeTermsTitle");
    if (await confirm({ title, message, confirmLabel: t("common.save"), destructive: true })) {
      mutation.mutate({ ...values, keepApplications: false });
    }
  }

  const mutation = useApiMutation({
    mutationFn: (values) => jobsApi.updateJob(id, { keepApplications: true, ...values }),
    topics: [...JOB_TOPICS, "applications"],
    form,
    successMessage: t("common.saved"),
    onSuccess(job) {
      cacheJob(job);
      onUpdated(job);
    },
    onError(error, values) {
      if (error.code !== "edit_withdraws_applications") return false;
      confirmWithdrawal(error.message, values);
      return true;
    },
  });
  return mutation;
}
