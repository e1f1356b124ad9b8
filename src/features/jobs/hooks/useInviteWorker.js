import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";

import jobsApi from "../api/jobsApi";

/** `mutate` takes the job's id. */
export default function useInviteWorker(workerId, onSuccess) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (jobId) => jobsApi.inviteWorker(jobId, workerId),
    topics: ["jobs"],
    successMessage: t("jobs.invite.sent"),
    onSuccess,
  });
}
