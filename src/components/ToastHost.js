import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { colors, radius, shadows, spacing } from "@/assets/theme";

import AppText from "./AppText";
import IconTile from "./IconTile";

const APPEARANCES = {
  success: { icon: "checkmark-circle", tone: "green" },
  info: { icon: "information-circle", tone: "blue" },
  error: { icon: "alert-circle", tone: "red" },
};

function renderToast({ type, text1, isVisible }) {
  if (!text1) {
    return null;
  }
  return (
    <View role="status" aria-hidden={!isVisible} style={styles.toast}>
      <IconTile {...APPEARANCES[type]} size={36} round />
      <AppText variant="bodyStrong" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
});
