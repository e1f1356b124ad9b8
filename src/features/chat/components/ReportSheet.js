import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import FormOptionGroup from "@/components/form/FormOptionGroup";
import FormTextField from "@/components/form/FormTextField";
import Sheet from "@/components/Sheet";

import useReportForm from "../hooks/useReportForm";

const REASON_ICONS = { abuse: "sad", fraud: "cash", spam: "megaphone", other: "help-circle" };

export default function ReportSheet({ visible, thread, onClose }) {
  const { t } = useTranslation();
  const { control, submitReport, isPending } = useReportForm(thread.id, onClose);
  const options = Object.entries(REASON_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`chat.report.reason.${value}`),
  }));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t("chat.report.action")}
      subtitle={t("chat.report.hint")}
      footer={<Button label={t("common.send")} loading={isPending} onPress={submitReport} />}
    >
      <FormOptionGroup
        control={control}
        name="reason"
        label={t("chat.report.question")}
        options={options}
        rules={{ required: t("common.choiceRequired") }}
      />
      <FormTextField control={control} name="note" label={t("chat.report.note")} multiline />
    </Sheet>
  );
}
