import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import FormTextField from "@/components/form/FormTextField";
import Sheet from "@/components/Sheet";
import { SiteSelectField, useSites } from "@/features/sites";

import { useCreateTeam } from "../hooks/teamMutations";

/** Creates a team and opens it. Without `siteId` it asks for the site. */
export default function NewTeamSheet({ visible, onClose, siteId }) {
  const { t } = useTranslation();
  const { data: sites } = useSites();
  const form = useForm({
    values: { siteId: siteId ?? sites?.[0]?.id ?? null, name: "" },
    resetOptions: { keepDirtyValues: true },
  });
  const mutation = useCreateTeam(form);

  function openTeam(team) {
    form.resetField("name");
    onClose();
    router.push(`/teams/${team.id}`);
  }

  const submit = form.handleSubmit((values) => mutation.mutate(values, { onSuccess: openTeam }));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t("teams.add")}
      footer={<Button label={t("common.save")} loading={mutation.isPending} onPress={submit} />}
    >
      {siteId ? null : (
        <SiteSelectField control={form.control} rules={{ required: t("common.required") }} />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t("teams.name")}
        placeholder={t("teams.namePlaceholder")}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
