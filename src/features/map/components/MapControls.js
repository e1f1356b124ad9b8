import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import IconButton from "@/components/IconButton";
import { MAX_ZOOM, zoomCamera } from "../lib/camera";
import { CONTROL_GAP, CONTROL_MARGIN, FOOTER_HEIGHT } from "../lib/overlays";

/** Zoom buttons, and a recentre button above them when `onRecenter` is given. */
export default function MapControls({ controller, zoom, bottomInset = 0, onRecenter }) {
  const { t } = useTranslation();

  function changeZoom(zoomDelta) {
    const focus = { x: 0, y: -bottomInset / 2 };
    controller.moveCamera(zoomCamera(controller.getTargetCamera(), zoomDelta, focus));
  }

  return (
    <View style={[styles.controls, { bottom: bottomInset + FOOTER_HEIGHT + CONTROL_GAP }]}>
      {onRecenter && (
        <View style={styles.group}>
          <IconButton
            variant="plain"
            icon="locate"
            label={t("map.recenter")}
            onPress={onRecenter}
          />
        </View>
      )}
      <View style={styles.group}>
        <IconButton
          variant="plain"
          icon="add"
          label={t("map.zoomIn")}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <View style={styles.divider} />
        <IconButton
          variant="plain"
          icon="remove"
          label={t("map.zoomOut")}
          disabled={zoom <= controller.minZoom}
          onPress={() => changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", right: CONTROL_MARGIN, gap: CONTROL_GAP },
  group: {
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 5px ${mapColors.shadow}`,
  },
  divider: { height: 1, marginHorizontal: 10, backgroundColor: colors.divider },
});
