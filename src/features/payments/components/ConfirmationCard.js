import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconTile from "@/components/IconTile";
import ListenButton from "@/components/ListenButton";
import Row from "@/components/Row";
import { formatRelativeDate } from "@/utils/dates";

import { explainPayment } from "../lib/descriptions";
import { openPayment } from "../lib/navigation";
import { METHOD_ICONS } from "../lib/paymentStatus";
import AnswerButtons from "./AnswerButtons";

export default function ConfirmationCard({ payment }) {
  const { t } = useTranslation();
  const question = explainPayment(payment, t);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={METHOD_ICONS[payment.method]} tone="amber" />
        <Column fill align="flex-start">
          <Amount paise={payment.amount} variant="moneyLarge" align="flex-start" />
          <AppText variant="meta">
            {t(`payments.method.${payment.method}`)} · {formatRelativeDate(payment.createdAt)}
          </AppText>
        </Column>
        <ListenButton text={question} compact />
      </Row>
      <AppText variant="cardTitle">{question}</AppText>
      <AnswerButtons payment={payment} onConfirmed={openPayment} />
    </Card>
  );
}
