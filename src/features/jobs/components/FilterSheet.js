import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import FormChipGroup from "@/components/form/FormChipGroup";
import FormSegmentedControl from "@/components/form/FormSegmentedControl";
import FormSkillPicker from "@/components/form/FormSkillPicker";
import Sheet from "@/components/Sheet";
import { PinCodeField, usePinCode } from "@/features/geo";
import useMe from "@/hooks/useMe";
import { DURATION_TYPES } from "@/utils/constants";

import { RADII_KM } from "../lib/search";

/** Edits a draft of `filters`, which applies on confirm. Mount it to open it. */
export default function FilterSheet({ filters, onApply, onClose }) {
  const { t } = useTranslation();
  const me = useMe();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { ...filters, pinCode: filters.pinCode ?? me.pinCode },
  });
  const areaQuery = usePinCode(useWatch({ control, name: "pinCode" }));

  function validatePinCode(pinCode) {
    if (pinCode === "" || pinCode === me.pinCode || areaQuery.data) return true;
    if (areaQuery.fetchStatus === "paused") return t("common.offline.blocked");
    return areaQuery.error?.message ?? t("jobs.search.pinCodeIncomplete");
  }

  const applyDraft = handleSubmit(({ pinCode, ...draft }) => {
    onApply({ ...draft, pinCode: pinCode && pinCode !== me.pinCode ? pinCode : null });
    onClose();
  });

  function resetDraft() {
    reset((draft) => ({ ...draft, role: null, durationType: null, pinCode: me.pinCode }));
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t("common.filters")}
      footer={
        <ButtonRow>
          <Button label={t("common.reset")} variant="secondary" flex={1} onPress={resetDraft} />
          <Button
            label={t("jobs.search.showJobs")}
            flex={2}
            loading={areaQuery.isLoading}
            onPress={applyDraft}
          />
        </ButtonRow>
      }
    >
      <FormSkillPicker control={control} name="role" label={t("jobs.search.role")} clearable />
      <FormChipGroup
        control={control}
        name="durationType"
        label={t("jobs.form.durationType")}
        options={[
          { value: null, label: t("common.all") },
          ...DURATION_TYPES.map((value) => ({ value, label: t(`common.durationType.${value}`) })),
        ]}
      />
      <FormSegmentedControl
        control={control}
        name="radiusKm"
        label={t("jobs.detail.distance")}
        options={RADII_KM.map((value) => ({
          value,
          label: t("common.kilometers", { distance: value }),
        }))}
      />
      <PinCodeField control={control} rules={{ validate: validatePinCode }} />
    </Sheet>
  );
}
