import { useTranslation } from "react-i18next";

import Amount from "@/components/Amount";
import Row from "@/components/Row";
import { formatMoney } from "@/utils/money";

import AmountHero from "./AmountHero";

export default function EarningsSummary({
  earnings: { amountDue, receivedAmount, pendingAmount },
}) {
  const { t } = useTranslation();
  const figures = [
    { label: t("payments.receivedSoFar"), paise: receivedAmount },
    { label: t("payments.tabs.pending"), paise: pendingAmount },
  ];

  return (
    <AmountHero
      label={t("payments.stillDue")}
      paise={amountDue}
      spokenText={t("payments.speech.earnings", {
        received: formatMoney(receivedAmount),
        amount: formatMoney(amountDue),
      })}
    >
      <Row gap="xl" wrap>
        {figures.map((figure) => (
          <Amount key={figure.label} {...figure} color="white" align="flex-start" />
        ))}
      </Row>
    </AmountHero>
  );
}
