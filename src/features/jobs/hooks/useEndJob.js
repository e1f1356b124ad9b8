import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";
import useApiMutation from "@/hooks/useApiMutation";

import jobsApi from "../api/jobsApi";
import { cacheJob, JOB_TOPICS } from "../lib/jobCache";

const REQUESTS = { close: jobsApi.closeJob, cancel: jobsApi.cancelJob };

/**
 * `endJob` asks first.
 * @param {"close" | "cancel"} action
 */
export default function useEndJob(id, action) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useApiMutation({
    mutationFn: () => REQUESTS[action](id),
    topics: [...JOB_TOPICS, "applications", "bookings"],
    successMessage: t(`jobs.manage.done.${action}`),
    onSuccess: cacheJob,
  });

  async function endJob() {
    const isConfirmed = await confirm({
      title: t(`jobs.manage.question.${action}`),
      message: t(`jobs.manage.effect.${action}`),
      confirmLabel: t(`jobs.manage.action.${action}`),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { endJob, isPending };
}
