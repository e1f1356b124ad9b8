import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useDiscardGuard from "@/components/form/useDiscardGuard";
import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import ratingsApi from "../api/ratingsApi";
import { RATING_TOPICS } from "../lib/constants";

export default function useRatingForm({ bookingId, canRate, onSaved }) {
  const { t } = useTranslation();
  const [id] = useClientId();
  const form = useForm({ defaultValues: { stars: null, comment: "" } });
  const allowLeave = useDiscardGuard(form.formState.isDirty && canRate);
  const mutation = useApiMutation({
    mutationFn: (values) => ratingsApi.rateBooking(bookingId, { id, ...values }),
    topics: RATING_TOPICS,
    form,
    successMessage: t("ratings.sent", { count: 1 }),
  });

  function leaveForm() {
    allowLeave();
    onSaved();
  }

  return {
    control: form.control,
    submit: form.handleSubmit((values) => mutation.mutate(values, { onSuccess: leaveForm })),
    isSubmitting: mutation.isPending,
  };
}
