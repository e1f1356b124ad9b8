import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";
import { formatNumber } from "@/utils/money";

import Stars from "./Stars";

/** The mean beside a bar for each number of stars. */
export default function RatingBreakdown({ summary }) {
  const { t } = useTranslation();
  const { mean, ratingCount, distribution } = summary;

  return (
    <Row gap="lg">
      <Column align="center" gap="xxs">
        <AppText variant="moneyHero">{mean.toFixed(1)}</AppText>
        <Stars rating={mean} />
        <AppText variant="meta">{t("common.ratingCount", { count: ratingCount })}</AppText>
      </Column>
      <Column fill>
        {distribution.map((row) => (
          <Row key={row.stars} gap="xs">
            <AppText variant="metaStrong">{row.stars}</AppText>
            <Icon name="star" size={12} color="star" />
            <Column fill>
              <ProgressBar
                tone="amber"
                percent={(100 * row.ratingCount) / ratingCount}
                label={t("common.ratedOutOfFive", { rating: row.stars })}
              />
            </Column>
            <AppText variant="meta" align="right" style={styles.count}>
              {formatNumber(row.ratingCount)}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 24 },
});
