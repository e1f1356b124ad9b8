import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { colors, radius, sizes, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";
import { useServices } from "@/services/ServicesContext";
import { addDays, countDays, formatDatePattern, formatLongDate } from "@/utils/dates";

import { formatWeekdayLabel } from "../lib/dates";

const TILE_PITCH = sizes.touchTarget + spacing.sm;
const MAX_DAY_COUNT = 7;

/** Returns the page of `dayCount` dates, counted back from `today`, that holds `date`. */
function listPageDates(date, today, dayCount) {
  const pageIndex = Math.floor((countDays(date, today) - 1) / dayCount);
  const firstDate = addDays(today, 1 - (pageIndex + 1) * dayCount);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** The recent dates, and a picker for any earlier one. */
export default function DateStrip({ value, today, onChange }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().datePicker;
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tileCount = Math.floor((width - 2 * spacing.gutter + spacing.sm) / TILE_PITCH);
  const dates = listPageDates(value, today, Math.min(tileCount - 1, MAX_DAY_COUNT));

  return (
    <>
      <Row align="stretch">
        <Touchable
          aria-label={t("common.chooseDate")}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.tile}
        >
          <Icon name="calendar-outline" size={22} color="text" />
        </Touchable>
        {dates.map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === value}
            aria-label={formatLongDate(date)}
            onPress={() => onChange(date)}
            style={[styles.tile, date === value && styles.selected]}
          >
            <AppText variant="caption" color={date === value ? "white" : "muted"} numberOfLines={1}>
              {formatWeekdayLabel(date)}
            </AppText>
            <AppText variant="cardTitle" color={date === value ? "white" : "text"}>
              {formatDatePattern(date, "D")}
            </AppText>
          </Touchable>
        ))}
      </Row>
      {isPickerOpen ? (
        <DatePicker
          value={value}
          maxDate={today}
          label={t("common.chooseDate")}
          language={i18n.language}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
});
