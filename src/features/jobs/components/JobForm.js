import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Column from "@/components/Column";
import FormMoneyField from "@/components/form/FormMoneyField";
import FormSkillPicker from "@/components/form/FormSkillPicker";
import FormStepper from "@/components/form/FormStepper";
import FormTextField from "@/components/form/FormTextField";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import { showToast } from "@/components/toast";

import JobDateFields from "./JobDateFields";
import WageGuidance from "./WageGuidance";
import WageTotal from "./WageTotal";

const MAX_SLOTS = 200;

/** `children` come first, and include the field named "siteId". */
export default function JobForm({ form, wageGuide, mutation, isEdit = false, children }) {
  const { t } = useTranslation();
  const { control } = form;
  const rules = { required: t("common.required") };
  const submit = form.handleSubmit(
    (values) => mutation.mutate(values),
    () => showToast(t("jobs.form.incomplete"), { type: "error" }),
  );

  return (
    <Screen
      back
      title={isEdit ? t("jobs.manage.action.edit") : t("jobs.form.postTitle")}
      footer={
        <Row gap="lg" wrap>
          <WageTotal control={control} />
          <Button
            label={isEdit ? t("common.save") : t("jobs.form.post")}
            flex={1}
            loading={mutation.isPending}
            onPress={submit}
          />
        </Row>
      }
    >
      {children}
      <FormSkillPicker control={control} name="role" label={t("jobs.form.role")} />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormStepper
            control={control}
            name="slots"
            rules={rules}
            label={t("jobs.form.slots")}
            min={1}
            max={MAX_SLOTS}
          />
        </Column>
        <Column fill>
          <FormMoneyField
            control={control}
            name="ratePerDay"
            rules={rules}
            label={t("jobs.form.ratePerDay")}
          />
        </Column>
      </Row>
      {wageGuide ? <WageGuidance control={control} guide={wageGuide} /> : null}
      <JobDateFields form={form} isEdit={isEdit} />
      <FormTextField
        control={control}
        name="description"
        label={t("jobs.form.description")}
        placeholder={t("jobs.form.descriptionPlaceholder")}
        multiline
      />
    </Screen>
  );
}
