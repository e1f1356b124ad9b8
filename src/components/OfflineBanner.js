import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function OfflineBanner({ message, icon = "cloud-offline", onPress }) {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      role={onPress ? "button" : "status"}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, onPress && styles.pressable]}
    >
      <Icon name={icon} size={18} color="white" />
      <AppText variant="metaStrong" color="white" style={styles.message}>
        {message ?? t("common.offline.banner")}
      </AppText>
      {onPress ? <Icon name="chevron-forward" size={18} color="white" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.offline,
  },
  pressable: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
