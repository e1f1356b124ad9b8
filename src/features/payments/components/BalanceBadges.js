import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Row from "@/components/Row";
import { formatMoney } from "@/utils/money";

export default function BalanceBadges({ balance: { overdueDays, pendingAmount } }) {
  const { t } = useTranslation();
  if (!overdueDays && !pendingAmount) return null;

  return (
    <Row wrap gap="xs">
      {overdueDays ? (
        <Badge
          tone="red"
          icon="alert-circle"
          label={t("payments.overdueDays", { count: overdueDays })}
        />
      ) : null}
      {pendingAmount ? (
        <Badge
          tone="amber"
          icon="time"
          label={t("payments.pendingAmount", { amount: formatMoney(pendingAmount) })}
        />
      ) : null}
    </Row>
  );
}
