import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import ListRow from "@/components/ListRow";
import { MARK_STYLES } from "@/features/attendance";
import { formatWeekdayDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import { describeBalance, formatDeduction } from "../lib/descriptions";
import { openPayment } from "../lib/navigation";
import { METHOD_ICONS } from "../lib/paymentStatus";
import PaymentStatusBadge from "./PaymentStatusBadge";

function EntryAmount({ text, color, caption }) {
  return (
    <Column align="flex-end">
      <AppText variant="money" color={color}>
        {text}
      </AppText>
      {caption ? <AppText variant="meta">{caption}</AppText> : null}
    </Column>
  );
}

function MarkRow({ entry }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        {...MARK_STYLES[entry.mark]}
        title={t(`attendance.mark.${entry.mark}`)}
        subtitle={formatWeekdayDate(entry.date)}
        right={
          <EntryAmount
            text={`+${formatMoney(entry.amount)}`}
            caption={describeBalance(entry.balance, t)}
          />
        }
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
        right={
          isPaid ? (
            <EntryAmount
              text={formatDeduction(entry.amount)}
              color="info"
              caption={describeBalance(entry.balance, t)}
            />
          ) : (
            <EntryAmount text={formatMoney(entry.amount)} color="muted" />
          )
        }
      />
      <PaymentStatusBadge payment={entry} />
    </Card>
  );
}

export default function LedgerEntryRow({ entry }) {
  return entry.mark ? <MarkRow entry={entry} /> : <PaymentRow entry={entry} />;
}
