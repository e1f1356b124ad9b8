import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "@/assets/theme";
import IconButton from "@/components/IconButton";

import useZoomGesture from "../hooks/useZoomGesture";

export default function PhotoViewer({ source, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle } = useZoomGesture();

  // A modal is its own native root on Android, so its gestures need their own root view.
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      aria-label={t("chat.photo")}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              source={source}
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={t("chat.photo")}
              style={styles.fill}
            />
          </Animated.View>
        </GestureDetector>
        <IconButton
          icon="close"
          label={t("common.close")}
          variant="raised"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: colors.text },
  fill: { flex: 1 },
  closeButton: { position: "absolute", right: spacing.gutter },
});
