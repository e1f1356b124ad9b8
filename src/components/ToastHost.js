import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { colors, radius, shadows, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Button from "./Button";
import Column from "./Column";
import IconTile from "./IconTile";

const APPEARANCES = {
  success: { icon: "checkmark-circle", tone: "green" },
  info: { icon: "information-circle", tone: "blue" },
  error: { icon: "alert-circle", tone: "red" },
};

function renderToast({ type, text1, isVisible, hide, props: { action } }) {
  if (!isVisible) {
    return null;
  }

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <View role="status" style={[styles.toast, !action && styles.passive]}>
      <IconTile {...APPEARANCES[type]} size={36} round />
      <Column fill gap="sm" align="flex-start">
        <AppText variant="bodyStrong" color="white">
          {text1}
        </AppText>
        {action ? (
          <Button label={action.label} variant="tonal" size="small" onPress={runAction} />
        ) : null}
      </Column>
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
    backgroundColor: colors.offline,
  },
  // The toast covers the header, whose buttons must stay usable.
  passive: { pointerEvents: "none" },
});
