import { StyleSheet } from "react-native";

import { colors, radius, sizes, spacing, typography } from "@/assets/theme";

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { backgroundColor: colors.divider },
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  strongInput: { fontSize: typography.heading.fontSize, fontWeight: "700" },
});
