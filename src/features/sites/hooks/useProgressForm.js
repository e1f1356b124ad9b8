import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import sitesApi from "../api/sitesApi";

export default function useProgressForm(site, onPosted) {
  const { t } = useTranslation();
  const [id, renewId] = useClientId();
  const form = useForm({
    values: { pct: site.progressPct, note: "" },
    resetOptions: { keepDirtyValues: true },
  });
  const mutation = useApiMutation({
    mutationFn: (values) => sitesApi.postProgressUpdate(site.id, { id, ...values }),
    topics: ["sites", "dashboard"],
    form,
    successMessage: t("sites.progress.posted"),
    onSuccess({ pct }) {
      renewId();
      form.reset({ pct, note: "" }, { keepDirtyValues: false });
      onPosted();
    },
  });
  const submit = form.handleSubmit((values) => mutation.mutate(values));

  return { control: form.control, submit, isPending: mutation.isPending };
}
