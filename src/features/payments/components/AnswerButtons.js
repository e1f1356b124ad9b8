import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Column from "@/components/Column";

import useRecordAnswers from "../hooks/useRecordAnswers";

export default function AnswerButtons({ payment, onConfirmed }) {
  const { t } = useTranslation();
  const { confirmation, denial } = useRecordAnswers(payment, { onConfirmed });

  return (
    <Column gap="sm">
      <Button
        label={t("payments.answer.yes")}
        icon="checkmark"
        variant="success"
        loading={confirmation.isPending}
        disabled={denial.isPending}
        onPress={confirmation.submit}
      />
      <Button
        label={t("payments.answer.no")}
        icon="close"
        variant="dangerOutline"
        loading={denial.isPending}
        disabled={confirmation.isPending}
        onPress={denial.submit}
      />
    </Column>
  );
}
