import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import FormStepper from "@/components/form/FormStepper";
import FormTextField from "@/components/form/FormTextField";
import ProgressBar from "@/components/ProgressBar";
import Sheet from "@/components/Sheet";

import useProgressForm from "../hooks/useProgressForm";

const PERCENT_STEP = 5;

export default function PostProgressButton({ site }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { control, submit, isPending } = useProgressForm(site, () => setIsOpen(false));
  const percent = useWatch({ control, name: "pct" });

  return (
    <>
      <Button label={t("sites.progress.post")} icon="trending-up" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("sites.progress.post")}
        subtitle={t("sites.progress.audience")}
        footer={<Button label={t("common.send")} loading={isPending} onPress={submit} />}
      >
        <FormStepper
          control={control}
          name="pct"
          label={t("sites.progress.percent")}
          max={100}
          step={PERCENT_STEP}
        />
        <ProgressBar percent={percent} label={t("sites.progress.title")} />
        <FormTextField control={control} name="note" label={t("sites.progress.note")} multiline />
      </Sheet>
    </>
  );
}
