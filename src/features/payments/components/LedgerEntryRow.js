import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import { MARK_STYLES } from "@/features/attendance";
import { formatWeekdayDate } from "@/utils/dates";
import { formatSignedMoney } from "@/utils/money";

import { describeBalance, formatDeduction } from "../lib/descriptions";
import { openPayment } from "../lib/navigation";
import { METHOD_ICONS } from "../lib/paymentStatus";
import PaymentStatusBadge from "./PaymentStatusBadge";

function MarkRow({ entry }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        {...MARK_STYLES[entry.mark]}
        title={t(`attendance.mark.${entry.mark}`)}
        subtitle={formatWeekdayDate(entry.date)}
        amount={{
          paise: entry.amount,
          format: formatSignedMoney,
          caption: describeBalance(entry.balance, t),
        }}
      />
    </Card>
  );
}

function PaymentRow({ entry }) {
  const { t } = useTranslation();
  const isPaid = entry.status === "paid";
  return (
    <Card gap="sm" onPress={() => openPayment(entry)}>
      <ListRow
        icon={METHOD_ICONS[entry.method]}
        tone="blue"
        title={t(`payments.method.${entry.method}`)}
        subtitle={formatWeekdayDate(entry.date)}
        amount={
          isPaid
            ? {
                paise: entry.amount,
                format: formatDeduction,
                color: "info",
                caption: describeBalance(entry.balance, t),
              }
            : { paise: entry.amount, color: "muted" }
        }
      />
      <PaymentStatusBadge payment={entry} />
    </Card>
  );
}

export default function LedgerEntryRow({ entry }) {
  return entry.mark ? <MarkRow entry={entry} /> : <PaymentRow entry={entry} />;
}
