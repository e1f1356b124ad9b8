import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";
import PersonRow from "@/components/PersonRow";
import Row from "@/components/Row";
import useMe from "@/hooks/useMe";
import { formatRelativeDate } from "@/utils/dates";

import { getCounterpartName } from "../lib/descriptions";
import { openPayment } from "../lib/navigation";
import PaymentStatusBadge from "./PaymentStatusBadge";

export default function PaymentCard({ payment }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const isCounted = payment.status === "paid" || payment.status === "pending";

  return (
    <Card gap="sm" onPress={() => openPayment(payment)}>
      <PersonRow
        name={getCounterpartName(payment, role)}
        subtitle={`${t(`payments.method.${payment.method}`)} · ${formatRelativeDate(payment.createdAt)}`}
        amount={{ paise: payment.amount, color: isCounted ? "text" : "muted" }}
      />
      <Row wrap justify="space-between">
        <MetaItem icon="business" label={payment.siteName} />
        <PaymentStatusBadge payment={payment} />
      </Row>
    </Card>
  );
}
