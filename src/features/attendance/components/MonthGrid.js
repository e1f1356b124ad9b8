import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, spacing, tones } from "@/assets/theme";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { formatDatePattern, formatLongDate } from "@/utils/dates";

import { formatWeekdayLabel, getMonth, listWeeks } from "../lib/dates";
import { MARK_STYLES } from "../lib/marks";

function WorkDayCell({ day, isSelected, onSelect }) {
  const { t } = useTranslation();
  const mark = day.mark ?? "unmarked";
  const { fill, text } = tones[MARK_STYLES[mark].tone];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDate(day.date)}: ${t(`attendance.mark.${mark}`)}`}
      onPress={() => onSelect(day.date)}
      style={[styles.cell, styles.workDay]}
    >
      <View style={[styles.tile, { backgroundColor: fill }, isSelected && styles.selected]}>
        <AppText variant="metaStrong" color={text}>
          {formatDatePattern(day.date, "D")}
        </AppText>
        <Icon name={MARK_STYLES[mark].icon} size={17} color={text} />
      </View>
    </Touchable>
  );
}

/** `days` can be selected. The other dates of `booking`, which are still to come, are outlined. */
export default function MonthGrid({ month, booking, days, selectedDate, onSelect }) {
  const weeks = listWeeks(month);

  function renderCell(date) {
    const day = days.find((candidate) => candidate.date === date);
    if (day) {
      return (
        <WorkDayCell key={date} day={day} isSelected={date === selectedDate} onSelect={onSelect} />
      );
    }
    if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
    const isBooked = booking.startDate <= date && date <= booking.endDate;
    return (
      <View key={date} style={[styles.cell, isBooked && styles.workDay]}>
        <View style={[styles.tile, isBooked && styles.booked]}>
          <AppText variant={isBooked ? "metaStrong" : "meta"}>
            {formatDatePattern(date, "D")}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="caption"
            align="center"
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatWeekdayLabel(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the card's padding too.
  grid: { marginHorizontal: spacing.xs - spacing.card },
  week: { flexDirection: "row" },
  weekday: { flex: 1, marginBottom: spacing.xs },
  // The gap between tiles is inside the cell, so that it is part of the touch target.
  cell: { flex: 1, padding: spacing.xxs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.field,
  },
  workDay: { minHeight: sizes.touchTarget },
  selected: { borderColor: colors.text },
  booked: { borderColor: colors.divider },
});
