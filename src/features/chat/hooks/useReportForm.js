import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import chatApi from "../api/chatApi";

export default function useReportForm(threadId, onSent) {
  const { t } = useTranslation();
  const [id, renewId] = useClientId();
  const form = useForm({ defaultValues: { reason: null, note: "" } });
  const { mutate, isPending } = useApiMutation({
    mutationFn: (values) => chatApi.reportPeer(threadId, { id, ...values }),
    form,
    successMessage: t("chat.report.sent"),
    onSuccess() {
      renewId();
      form.reset();
      onSent();
    },
  });

  return {
    control: form.control,
    submitReport: form.handleSubmit((values) => mutate(values)),
    isPending,
  };
}
