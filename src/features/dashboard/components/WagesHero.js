import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import IconTile from "@/components/IconTile";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { formatMoney } from "@/utils/money";
import { StyleSheet } from "react-native";
import { spacing } from "@/assets/theme";

function openPayments() {
  router.navigate("/seeker/payments");
}

export default function WagesHero({ wages }) {
  const { t } = useTranslation();
  const isDue = wages.amountDue > 0;
  const details = [
    t("common.workerCount", { count: wages.workerCount }),
    wages.overdueCount > 0 && t("payments.overdueCount", { total: wages.overdueCount }),
  ];

  return (
    <>
      <HeroCard style={styles.hero}>
        <Row wrap justify="space-between">
          <Column>
            <AppText variant="metaStrong" color="white">
              {t("dashboard.wagesDue")}
            </AppText>
            <AppText variant="moneyLarge" color="white">
              {formatMoney(wages.amountDue)}
            </AppText>
          </Column>
          {isDue ? (
            <Button variant="inverse" label={t("dashboard.pay")} onPress={openPayments} />
          ) : (
            <IconTile icon="checkmark-done" tone="hero" />
          )}
        </Row>
        <AppText variant="label" color="white">
          {isDue ? details.filter(Boolean).join(" · ") : t("dashboard.nothingDue")}
        </AppText>
      </HeroCard>
      {wages.pendingCount > 0 ? (
        <Notice
          tone="amber"
          icon="time"
          message={t("dashboard.pending", {
            count: wages.pendingCount,
            amount: formatMoney(wages.pendingAmount),
          })}
          actionLabel={t("common.seeAll")}
          onAction={() => router.navigate("/seeker/payments?tab=pending")}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxs },
});
