import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";
import PersonRow from "@/components/PersonRow";
import Row from "@/components/Row";
import useMe from "@/hooks/useMe";

import { describeDays, getCounterpartName } from "../lib/descriptions";
import BalanceBadges from "./BalanceBadges";

export default function BalanceCard({ balance, onPress }) {
  const { t } = useTranslation();
  const { role } = useMe();

  return (
    <Card gap="sm" onPress={onPress}>
      <PersonRow
        name={getCounterpartName(balance, role)}
        subtitle={describeDays(balance, balance.paidAmount, t)}
        amount={{ paise: balance.amountDue }}
      />
      <Row wrap justify="space-between">
        <MetaItem icon="business" label={balance.siteName} />
        <BalanceBadges balance={balance} />
      </Row>
    </Card>
  );
}
