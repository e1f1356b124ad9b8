import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";
import { formatDatePattern } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import EarningsChart from "./EarningsChart";

export default function EarningsCard({ months, amountDue }) {
  const { t } = useTranslation();
  const [selectedMonth, setSelectedMonth] = useState(null);
  const current = months.at(-1);
  const selected = months.find(({ month }) => month === selectedMonth) ?? current;
  const label =
    selected === current
      ? t("rewards.earnedThisMonth")
      : t("rewards.earnedInMonth", { month: formatDatePattern(selected.month, "MMMM") });

  return (
    <Card gap="sm">
      <Touchable onPress={() => router.push("/earnings")}>
        <Row>
          <Column fill>
            <Row justify="space-between" wrap>
              <Amount
                paise={selected.amount}
                label={label}
                variant="moneyLarge"
                align="flex-start"
              />
              {amountDue > 0 ? (
                <Badge
                  tone="amber"
                  icon="time"
                  label={t("rewards.due", { amount: formatMoney(amountDue) })}
                />
              ) : null}
            </Row>
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Touchable>
      {months.some(({ amount }) => amount > 0) ? (
        <EarningsChart
          label={t("rewards.earningsByMonth")}
          months={months}
          selectedMonth={selected.month}
          onSelect={setSelectedMonth}
        />
      ) : null}
    </Card>
  );
}
