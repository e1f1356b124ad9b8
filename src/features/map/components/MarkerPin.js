import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";

const MAX_SHOWN_COUNT = 99;

function PinText({ color, variant = "label", children }) {
  // Clustering reserves a fixed box for a pin, so its text can grow only a little.
  return (
    <AppText variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.1} color={color}>
      {children}
    </AppText>
  );
}

function RateBubble({ label, count, isSelected }) {
  return (
    <View style={styles.rate}>
      <View style={[styles.bubble, isSelected && styles.selected]}>
        <PinText color={isSelected ? colors.surface : colors.text}>{label}</PinText>
      </View>
      <View style={[styles.tip, isSelected && styles.selected]} />
      {count !== null && (
        <View style={styles.badge}>
          <PinText variant="badge" color={colors.surface}>
            {count}
          </PinText>
        </View>
      )}
    </View>
  );
}

/** A rate bubble for markers at one point, or a count for markers that zooming separates. */
export default function MarkerPin({ cluster, selectedId, onPress }) {
  const { t } = useTranslation();
  const { markers, isSeparable } = cluster;
  const selectedMarker = markers.find(({ id }) => id === selectedId);
  const isSelected = selectedMarker !== undefined;
  const marker = selectedMarker ?? markers[0];
  const isSingle = markers.length === 1;
  const count = markers.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : markers.length;

  return (
    <Touchable
      aria-label={
        isSingle ? marker.accessibilityLabel : t("map.jobsHere", { count: markers.length })
      }
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(cluster)}
      style={styles.pin}
    >
      {isSeparable ? (
        <View style={styles.clusterHalo}>
          <View style={[styles.cluster, isSelected && styles.selectedCluster]}>
            <PinText color={colors.surface}>{count}</PinText>
          </View>
        </View>
      ) : (
        <RateBubble label={marker.label} count={isSingle ? null : count} isSelected={isSelected} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  rate: { alignItems: "center" },
  bubble: {
    height: 30,
    paddingHorizontal: 8,
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 4px ${mapColors.shadow}`,
  },
  tip: {
    width: 9,
    height: 9,
    marginTop: -5.5,
    marginBottom: 2,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    transform: [{ rotate: "45deg" }],
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  badge: {
    position: "absolute",
    top: -11,
    right: -5,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  clusterHalo: { padding: 4, borderRadius: radius.pill, backgroundColor: mapColors.clusterHalo },
  cluster: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  selectedCluster: { backgroundColor: colors.text },
});
