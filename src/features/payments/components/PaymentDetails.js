import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import useMe from "@/hooks/useMe";
import { formatDateTime } from "@/utils/dates";

import { explainPayment, getCounterpartName } from "../lib/descriptions";
import { openLedger, openPaymentHelp } from "../lib/navigation";
import { getPaymentStatus } from "../lib/paymentStatus";
import PaymentHeadline from "./PaymentHeadline";

export default function PaymentDetails({ payment }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { name, icon, tone } = getPaymentStatus(payment);

  return (
    <>
      <Card>
        <PaymentHeadline icon={icon} tone={tone} amount={payment.amount}>
          <AppText variant="heading" align="center">
            {t(`payments.status.${name}`)}
          </AppText>
          <AppText color="muted" align="center">
            {explainPayment(payment, t)}
          </AppText>
        </PaymentHeadline>
        <Divider dashed />
        {payment.receiptNo ? (
          <DetailRow label={t("payments.receipt.number")} value={payment.receiptNo} />
        ) : null}
        <DetailRow
          label={role === "worker" ? t("payments.from") : t("payments.to")}
          value={getCounterpartName(payment, role)}
        />
        <DetailRow label={t("payments.site")} value={payment.siteName} />
        <DetailRow
          label={t("payments.methodLabel")}
          value={t(`payments.method.${payment.method}`)}
        />
        <DetailRow label={t("payments.date")} value={formatDateTime(payment.createdAt)} />
      </Card>
      <ListGroup>
        <ListRow
          icon="list"
          tone="blue"
          title={t("payments.ledger.title")}
          onPress={() => openLedger(payment.bookingId)}
        />
        <ListRow
          icon="headset"
          title={t("common.getHelp")}
          onPress={() => openPaymentHelp(payment.bookingId, payment.id)}
        />
      </ListGroup>
    </>
  );
}
