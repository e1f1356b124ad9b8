import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Notice from "@/components/Notice";
import { formatMoney } from "@/utils/money";

import AmountHero from "./AmountHero";
import WageArithmetic from "./WageArithmetic";

export default function LedgerSummary({ wages }) {
  const { t } = useTranslation();
  const isAdvance = wages.advanceAmount > 0;
  const paise = isAdvance ? wages.advanceAmount : wages.amountDue;
  const amount = formatMoney(paise);

  return (
    <>
      <AmountHero
        label={isAdvance ? t("payments.advance") : t("payments.stillDue")}
        paise={paise}
        caption={wages.siteName}
        spokenText={
          isAdvance ? t("payments.advanceNote", { amount }) : t("payments.speech.due", { amount })
        }
      />
      {wages.overdueDays ? (
        <Notice tone="red" message={t("payments.overdueDays", { count: wages.overdueDays })} />
      ) : null}
      {isAdvance ? <Notice message={t("payments.advanceNote", { amount })} /> : null}
      <Card gap="sm">
        <WageArithmetic balance={wages} />
      </Card>
    </>
  );
}
