import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, radius, sizes, spacing, tones } from "@/assets/theme";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { showToast } from "@/components/toast";
import Touchable from "@/components/Touchable";

import { MARK_STYLES, MARKS } from "../lib/marks";

// Below this width at normal text size, a symbol goes above its label.
const MIN_INLINE_WIDTH = 360;

/** Present, Half and Absent. One of `lockedMarks` says why it cannot be chosen. */
export default function MarkButtons({ label, value, lockedMarks, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  function selectMark(mark) {
    if (mark === value) return;
    if (lockedMarks.includes(mark)) showToast(t("attendance.markLocked"), { type: "info" });
    else onChange(mark);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {MARKS.map((mark) => {
        const { icon, tone } = MARK_STYLES[mark];
        const isSelected = mark === value;
        const isLocked = !isSelected && lockedMarks.includes(mark);
        const color = isSelected ? "white" : "body";
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={t(`attendance.mark.${mark}`)}
            aria-checked={isSelected}
            onPress={() => selectMark(mark)}
            style={[
              styles.button,
              isSelected && { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid },
              isLocked && styles.locked,
              isStacked && styles.stacked,
            ]}
          >
            <Icon name={isLocked ? "lock-closed" : icon} size={17} color={color} />
            <AppText variant="label" color={color} align="center">
              {t(`attendance.mark.${mark}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: spacing.sm },
  button: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  stacked: { flexDirection: "column", flexWrap: "nowrap", paddingVertical: spacing.xs },
  locked: { backgroundColor: colors.canvas, borderColor: colors.divider },
});
