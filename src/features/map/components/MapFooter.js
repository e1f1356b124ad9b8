import { StyleSheet, View } from "react-native";
import { colors } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import AppText from "@/components/AppText";
import { formatDistance } from "@/utils/distance";
import { CONTROL_MARGIN } from "../lib/overlays";
import { getScale } from "../lib/scale";

// The licences require this credit; it is made of proper names and is not translated.
const ATTRIBUTION =
  "© OpenStreetMap contributors (ODbL), GeoNames\u00A0(CC\u00A0BY\u00A04.0), Natural\u00A0Earth";

/** The scale bar and the data credit. */
export default function MapFooter({ camera, bottomInset = 0 }) {
  const scale = getScale(camera);

  return (
    <View style={[styles.footer, { bottom: bottomInset }]}>
      <View aria-hidden style={styles.scale}>
        <AppText variant="badge" color="body" maxFontSizeMultiplier={1}>
          {formatDistance(scale.meters / 1000)}
        </AppText>
        <View style={[styles.scaleBar, { width: scale.width }]} />
      </View>
      <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.attribution}>
        {ATTRIBUTION}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: "absolute", left: 0, right: 0, gap: 4, pointerEvents: "none" },
  scale: { marginLeft: CONTROL_MARGIN },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.body },
  attribution: {
    paddingHorizontal: CONTROL_MARGIN,
    paddingVertical: 3,
    lineHeight: 15,
    backgroundColor: mapColors.attributionBackground,
  },
});
