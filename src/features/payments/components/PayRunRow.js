import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Checkbox from "@/components/Checkbox";
import ListRow from "@/components/ListRow";
import { formatMoney } from "@/utils/money";

import { describeDays } from "../lib/descriptions";
import BalanceBadges from "./BalanceBadges";

export default function PayRunRow({ balance, isSelected, onChange }) {
  const { t } = useTranslation();
  const settledAmount = balance.paidAmount + balance.pendingAmount;

  return (
    <Card gap="xs">
      <Checkbox
        label={`${balance.workerName}, ${formatMoney(balance.payableAmount)}`}
        value={isSelected}
        onChange={onChange}
      >
        <ListRow
          title={balance.workerName}
          subtitle={describeDays(balance, settledAmount, t)}
          amount={{ paise: balance.payableAmount, color: isSelected ? "text" : "muted" }}
        />
      </Checkbox>
      <BalanceBadges balance={balance} />
    </Card>
  );
}
