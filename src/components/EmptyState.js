import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";

import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";
import useIsShortWindow from "./useIsShortWindow";

export default function EmptyState({
  icon = "file-tray",
  skill,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  actionLoading,
  compact = false,
  children,
}) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.state, !compact && styles.expanded]}>
      <IconTile
        icon={icon}
        skill={skill}
        tone={tone}
        size={compact || isShortWindow ? 64 : 104}
        round
        style={styles.illustration}
      />
      <AppText variant={compact ? "cardTitle" : "heading"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={compact ? "tonal" : "primary"}
          size={compact ? "small" : "large"}
          loading={actionLoading}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.lg },
  expanded: { flexGrow: 1, paddingBottom: 2 * spacing.xl },
  illustration: { marginBottom: spacing.md },
  action: { minWidth: 160, marginTop: spacing.md },
});
