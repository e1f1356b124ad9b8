import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { colors, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { formatDatePattern } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

const CHART_HEIGHT = 76;
const BAR_GAP = 20;
const EMPTY_BAR_SHARE = 0.06;

export default function EarningsChart({ months, selectedMonth, onSelect, label }) {
  const [width, setWidth] = useState(0);
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));
  const bars = months.map(({ month, amount }) => ({
    value: Math.max(amount / maxAmount, EMPTY_BAR_SHARE),
    frontColor: month === selectedMonth ? colors.primary : colors.primaryTab,
  }));

  // The library's bars have no accessible names, and an empty one is too small to press,
  // so a full-height button lies over each of them.
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.columns}
    >
      <View aria-hidden style={styles.chart}>
        {width > 0 ? (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={1}
            barWidth={width / months.length - BAR_GAP}
            barBorderRadius={spacing.sm}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            hideYAxisText
            hideAxesAndRules
            disableScroll
            disablePress
          />
        ) : null}
      </View>
      {months.map(({ month, amount }) => (
        <Touchable
          key={month}
          role="radio"
          aria-checked={month === selectedMonth}
          aria-label={`${formatDatePattern(month, "MMMM")}: ${formatMoney(amount)}`}
          onPress={() => onSelect(month)}
          style={styles.column}
        >
          <AppText
            variant="caption"
            color={month === selectedMonth ? "primaryText" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {formatDatePattern(month, "MMM")}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Six touch targets need the card's padding too.
  columns: { flexDirection: "row", marginHorizontal: -spacing.card },
  chart: {
    ...StyleSheet.absoluteFillObject,
    left: BAR_GAP / 2,
    overflow: "hidden",
    pointerEvents: "none",
  },
  column: { flex: 1, alignItems: "center", paddingTop: CHART_HEIGHT + spacing.sm },
});
