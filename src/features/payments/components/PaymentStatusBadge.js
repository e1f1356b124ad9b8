import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

import { getPaymentStatus } from "../lib/paymentStatus";

export default function PaymentStatusBadge({ payment }) {
  const { t } = useTranslation();
  const { name, icon, tone } = getPaymentStatus(payment);
  return <Badge label={t(`payments.status.${name}`)} icon={icon} tone={tone} />;
}
