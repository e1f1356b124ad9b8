import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { describeWork, getPaymentStatus, PaymentHeadline } from "@/features/payments";
import { formatDateTime } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

const QR_CODE_SIZE = 96;

function describeDayCounts({ presentDays, halfDays }, t) {
  const counts = [
    t("payments.fullDays", { count: presentDays }),
    halfDays && t("payments.halfDays", { count: halfDays }),
  ];
  return counts.filter(Boolean).join(", ");
}

export default function ReceiptCard({ receipt }) {
  const { t } = useTranslation();
  const { name, icon, tone } = getPaymentStatus(receipt);

  return (
    <Card>
      {name === "paid" ? null : (
        <Notice
          tone="red"
          title={t("payments.receipt.invalid")}
          message={t(`payments.explanation.${name}`)}
        />
      )}
      <PaymentHeadline icon={icon} tone={tone} amount={receipt.amount}>
        <AppText variant="cardTitle" align="center">
          {t("payments.paidTo", { name: receipt.workerName })}
        </AppText>
        <AppText variant="meta" align="center">
          {formatDateTime(receipt.paidAt)}
        </AppText>
      </PaymentHeadline>
      <Divider dashed />
      <DetailRow label={t("payments.receipt.number")} value={receipt.receiptNo} />
      <DetailRow label={t("payments.receipt.paidBy")} value={receipt.seekerName} />
      <DetailRow label={t("payments.methodLabel")} value={t(`payments.method.${receipt.method}`)} />
      <DetailRow label={t("payments.site")} value={receipt.siteName} />
      <DetailRow label={t("payments.receipt.work")} value={describeWork(receipt, t)} />
      <DetailRow label={t("payments.receipt.days")} value={describeDayCounts(receipt, t)} />
      <DetailRow
        label={t("payments.receipt.rate")}
        value={t("common.ratePerDay", { amount: formatMoney(receipt.ratePerDay) })}
      />
      <DetailRow
        label={receipt.advanceAmount ? t("payments.advance") : t("payments.stillDue")}
        value={formatMoney(receipt.advanceAmount || receipt.amountDue)}
      />
      <Divider dashed />
      <Row gap="lg">
        <View accessible role="img" aria-label={t("payments.receipt.proof")}>
          <QRCode value={receipt.verificationUrl} size={QR_CODE_SIZE} />
        </View>
        <Column fill>
          <AppText variant="cardTitle">{t("payments.receipt.proof")}</AppText>
          <AppText variant="meta">{t("payments.receipt.proofMessage")}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
