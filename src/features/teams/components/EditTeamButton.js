import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import FormTextField from "@/components/form/FormTextField";
import IconButton from "@/components/IconButton";
import Sheet from "@/components/Sheet";
import useConfirm from "@/components/useConfirm";

import { useDeleteTeam, useUpdateTeam } from "../hooks/teamMutations";

export default function EditTeamButton({ team }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ values: { name: team.name } });
  const update = useUpdateTeam(team.id, form);
  const deletion = useDeleteTeam(team.id);
  const close = () => setIsOpen(false);
  const submit = form.handleSubmit((values) => update.mutate(values, { onSuccess: close }));

  async function deleteTeam() {
    const isConfirmed = await confirm({
      title: t("teams.delete"),
      message: t("teams.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => router.dismissTo("/teams") });
  }

  return (
    <>
      <IconButton icon="pencil" label={t("teams.edit")} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        onClose={close}
        title={t("teams.edit")}
        footer={
          <>
            <Button
              label={t("teams.delete")}
              variant="dangerOutline"
              loading={deletion.isPending}
              onPress={deleteTeam}
            />
            <Button label={t("common.save")} loading={update.isPending} onPress={submit} />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t("teams.name")}
          onSubmitEditing={submit}
        />
      </Sheet>
    </>
  );
}
