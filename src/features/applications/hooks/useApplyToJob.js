import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import useClientId from "@/hooks/useClientId";

import applicationsApi from "../api/applicationsApi";
import useApplicationMutation from "./useApplicationMutation";

export default function useApplyToJob(job, onUnverified) {
  const { t } = useTranslation();
  const [id, renewId] = useClientId();
  return useApplicationMutation({
    mutationFn: () => applicationsApi.applyToJob(job.id, { id, termsVersion: job.termsVersion }),
    onSuccess({ kind }) {
      renewId();
      showToast(t(`applications.sent.${kind}`));
    },
    onError(error) {
      if (error.code !== "verification_pending") return false;
      onUnverified();
      return true;
    },
  });
}
