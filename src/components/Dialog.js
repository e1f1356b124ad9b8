import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, spacing } from "@/assets/theme";

import AppText from "./AppText";

/** The centred modal card behind ConfirmDialog and SuccessMoment. */
export default function Dialog({ visible, onClose, illustration, title, message, children }) {
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }

  // No animation: iOS drops a modal that is presented while another one is still fading out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[
          styles.container,
          { paddingVertical: Math.max(insets.top, insets.bottom) + spacing.lg },
        ]}
      >
        <View style={styles.card}>
          <View style={styles.summary}>
            {illustration}
            <AppText variant="heading" role="heading" aria-level={2} align="center">
              {title}
            </AppText>
            {message ? <AppText align="center">{message}</AppText> : null}
          </View>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
  },
  card: {
    width: "100%",
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  summary: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
});
