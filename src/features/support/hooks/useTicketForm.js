import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useDiscardGuard from "@/components/form/useDiscardGuard";
import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import supportApi from "../api/supportApi";

/** `buildRequest({ topic, body })` converts the form's values to the ticket's fields. */
export default function useTicketForm(buildRequest) {
  const { t } = useTranslation();
  const [id] = useClientId();
  const form = useForm({ defaultValues: { topic: null, body: "" } });
  const allowLeave = useDiscardGuard(Boolean(form.formState.dirtyFields.body));
  const mutation = useApiMutation({
    mutationFn: supportApi.createTicket,
    topics: ["tickets"],
    form,
    successMessage: t("support.sent"),
    onSuccess(ticket) {
      allowLeave();
      router.replace(`/support/${ticket.id}`);
    },
  });

  return {
    control: form.control,
    isPending: mutation.isPending,
    submit: form.handleSubmit((values) => mutation.mutate({ id, ...buildRequest(values) })),
  };
}
