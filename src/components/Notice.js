import { StyleSheet, View } from "react-native";

import { radius, spacing, tones } from "@/assets/theme";

import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import TextLink from "./TextLink";

const DEFAULT_ICONS = { green: "checkmark-circle", amber: "warning", red: "alert-circle" };

export default function Notice({
  message,
  title,
  tone = "blue",
  icon = DEFAULT_ICONS[tone] ?? "information-circle",
  actionLabel,
  onAction,
  style,
}) {
  const { fill, text } = tones[tone];

  return (
    <View
      role={tone === "red" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} color={text} style={styles.icon} />
      <Column fill>
        {title ? (
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" color={text} style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {actionLabel ? (
          <TextLink
            label={actionLabel}
            icon="arrow-forward"
            color={text}
            onPress={onAction}
            style={styles.action}
          />
        ) : null}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  icon: { alignSelf: "flex-start" },
  message: { fontWeight: "500" },
  action: {
    flexDirection: "row-reverse",
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginVertical: -spacing.sm,
  },
});
