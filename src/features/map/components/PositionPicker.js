import { useCallback, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { colors, radius, spacing } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import { formatDistance } from "@/utils/distance";
import useCamera from "../hooks/useCamera";
import useMapGesture from "../hooks/useMapGesture";
import useTiles from "../hooks/useTiles";
import useViewport from "../hooks/useViewport";
import { createBox } from "../lib/boxes";
import { projectPosition, unprojectPoint } from "../lib/camera";
import { findNearestPlace } from "../lib/labels";
import { listOverlayBoxes } from "../lib/overlays";
import MapCanvas from "./MapCanvas";
import MapControls from "./MapControls";
import MapFooter from "./MapFooter";
import SitePin from "./SitePin";

// Drawn for orientation only; the server measures the check-in distance.
const CHECK_IN_RADIUS_METERS = 300;
const INITIAL_ZOOM = 13.6;
// Further out, the edge of the basemap would push the pin off a site in Kutch or the Nicobars.
const PICKER_MIN_ZOOM = 9;
const NEAR_PLACE_METERS = 1000;

// Six decimals are 11 cm on the ground.
const roundDegrees = (degrees) => Number(degrees.toFixed(6));

function NearestPlace({ tiles, camera }) {
  const { t } = useTranslation();
  const places = tiles.flatMap((tile) => tile.places);
  const nearest = findNearestPlace(places, camera);
  if (!nearest) return null;

  const { name: place, meters } = nearest;
  return (
    <View style={styles.place}>
      <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {meters < NEAR_PLACE_METERS
          ? t("map.nearPlace", { place })
          : t("map.distanceFromPlace", { place, distance: formatDistance(meters / 1000) })}
      </AppText>
    </View>
  );
}

function MeasuredPicker({ viewport, value: { lat, lng }, onChange, readOnly }) {
  const { drawnCamera, liveCamera, controller } = useCamera(
    () => ({ ...projectPosition({ lat, lng }), zoom: INITIAL_ZOOM }),
    viewport,
    PICKER_MIN_ZOOM,
  );
  const tiles = useTiles(drawnCamera, viewport);

  const handlePanEnd = useCallback(
    (camera) => {
      const position = unprojectPoint(camera);
      onChange({ lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) });
    },
    [onChange],
  );
  const gesture = useMapGesture(controller, viewport, {
    isCenterPinned: true,
    onPanEnd: handlePanEnd,
  });

  useEffect(() => {
    const target = controller.getTargetCamera();
    const shown = unprojectPoint(target);
    const isShown = Math.abs(shown.lat - lat) < 1e-6 && Math.abs(shown.lng - lng) < 1e-6;
    if (!isShown) controller.moveCamera({ ...target, ...projectPosition({ lat, lng }) });
  }, [lat, lng, controller]);

  const obstacles = useMemo(
    () => [
      createBox({ x: viewport.width / 2, y: viewport.height / 2 - 8 }, 52, 68),
      { left: 0, top: 0, right: viewport.width * 0.6, bottom: 40 },
      ...listOverlayBoxes(viewport, { buttonCount: readOnly ? 0 : 2 }),
    ],
    [viewport, readOnly],
  );

  const canvas = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <MapCanvas {...{ tiles, drawnCamera, liveCamera, viewport, obstacles }} />
    </View>
  );

  return (
    <>
      {readOnly ? canvas : <GestureDetector gesture={gesture}>{canvas}</GestureDetector>}
      <SitePin
        radiusMeters={CHECK_IN_RADIUS_METERS}
        drawnCamera={drawnCamera}
        liveCamera={liveCamera}
      />
      <NearestPlace tiles={tiles} camera={drawnCamera} />
      <MapFooter camera={drawnCamera} />
      {!readOnly && <MapControls controller={controller} zoom={drawnCamera.zoom} />}
    </>
  );
}

/**
 * A site's position: a fixed pin and its check-in ring over a draggable offline map.
 *
 * @param {object} props
 * @param {{lat: number, lng: number}} props.value A new value moves the map.
 * @param {(position: {lat: number, lng: number}) => void} [props.onChange] Called only after a
 *   drag, never for a zoom or a new `value`.
 * @param {boolean} [props.readOnly] Removes the gestures and the buttons.
 */
export default function PositionPicker({ style, readOnly = false, ...props }) {
  const { t } = useTranslation();
  const [viewport, handleLayout] = useViewport();

  return (
    <View style={[styles.card, readOnly && styles.readOnlyCard, style]}>
      <View testID="map" onLayout={handleLayout} style={styles.map}>
        {viewport && <MeasuredPicker viewport={viewport} readOnly={readOnly} {...props} />}
      </View>
      <View style={styles.caption}>
        {!readOnly && (
          <View style={styles.captionItem}>
            <Icon name="move" size={16} />
            <AppText variant="meta" style={styles.captionText}>
              {t("map.dragHint")}
            </AppText>
          </View>
        )}
        <View style={styles.captionItem}>
          <View style={styles.ringSwatch} />
          <AppText variant="meta" style={styles.captionText}>
            {t("map.checkInArea", { distance: formatDistance(CHECK_IN_RADIUS_METERS / 1000) })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 320,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  readOnlyCard: { height: 240, borderColor: colors.divider },
  map: { flex: 1, overflow: "hidden", backgroundColor: mapColors.land },
  place: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${mapColors.shadow}`,
    pointerEvents: "none",
  },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  captionItem: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  captionText: { flex: 1 },
  ringSwatch: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: mapColors.checkInArea,
  },
});
