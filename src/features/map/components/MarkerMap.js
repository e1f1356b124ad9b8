import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle } from "react-native-svg";
import { colors } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import AppText from "@/components/AppText";
import { formatDistance } from "@/utils/distance";
import useMapGesture from "../hooks/useMapGesture";
import useMarkerCamera from "../hooks/useMarkerCamera";
import useTiles from "../hooks/useTiles";
import useViewport from "../hooks/useViewport";
import { layOutMarkers, RADIUS_LABEL_SIZE } from "../lib/markerLayout";
import { createRing } from "../lib/ring";
import MapAnchor from "./MapAnchor";
import MapCanvas from "./MapCanvas";
import MapControls from "./MapControls";
import MapFooter from "./MapFooter";
import MarkerPin from "./MarkerPin";
import RadiusRing from "./RadiusRing";

function CenterDot({ x, y }) {
  return (
    <>
      <Circle cx={x} cy={y} r={14} fill={mapColors.location} fillOpacity={0.16} />
      <Circle
        cx={x}
        cy={y}
        r={7}
        fill={mapColors.location}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
    </>
  );
}

function RadiusLabel({ radiusKm }) {
  return (
    <View aria-hidden style={styles.radiusLabel}>
      <AppText variant="badge" color="primaryText" maxFontSizeMultiplier={1}>
        {formatDistance(radiusKm)}
      </AppText>
    </View>
  );
}

function MeasuredMap({
  viewport,
  center,
  radiusKm,
  markers,
  selectedId,
  onSelect,
  bottomInset = 0,
}) {
  const { lat, lng } = center;
  const ring = useMemo(() => createRing({ lat, lng }, radiusKm * 1000), [lat, lng, radiusKm]);
  const { drawnCamera, liveCamera, controller, fitRing, expandCluster } = useMarkerCamera({
    viewport,
    ring,
    bottomInset,
    selectedMarker: markers.find(({ id }) => id === selectedId),
  });
  const tiles = useTiles(drawnCamera, viewport);
  const gesture = useMapGesture(controller, viewport);
  const backgroundTap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(6)
    .runOnJS(true)
    .onStart(() => onSelect([]));

  const { pinSize, clusters, centerPoint, radiusLabelPoint, obstacles } = useMemo(
    () =>
      layOutMarkers({ markers, ring, center: { lat, lng }, bottomInset }, drawnCamera, viewport),
    [markers, ring, lat, lng, bottomInset, drawnCamera, viewport],
  );

  function handlePinPress(cluster) {
    if (cluster.isSeparable) expandCluster(cluster);
    else onSelect(cluster.markers.map(({ id }) => id));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={backgroundTap}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <MapCanvas {...{ tiles, drawnCamera, liveCamera, viewport, obstacles }}>
                <RadiusRing ring={ring} camera={drawnCamera} viewport={viewport} />
                <CenterDot {...centerPoint} />
              </MapCanvas>
              {radiusLabelPoint && (
                <MapAnchor
                  point={radiusLabelPoint}
                  size={RADIUS_LABEL_SIZE}
                  liveCamera={liveCamera}
                  viewport={viewport}
                >
                  <RadiusLabel radiusKm={radiusKm} />
                </MapAnchor>
              )}
            </View>
          </GestureDetector>
          {clusters.map((cluster) => (
            <MapAnchor
              key={cluster.id}
              point={cluster.point}
              size={pinSize}
              liveCamera={liveCamera}
              viewport={viewport}
            >
              <MarkerPin cluster={cluster} selectedId={selectedId} onPress={handlePinPress} />
            </MapAnchor>
          ))}
        </View>
      </GestureDetector>
      <MapFooter camera={drawnCamera} bottomInset={bottomInset} />
      <MapControls
        controller={controller}
        zoom={drawnCamera.zoom}
        bottomInset={bottomInset}
        onRecenter={fitRing}
      />
    </>
  );
}

/**
 * An offline map of `markers` inside a search radius. It fills its parent.
 *
 * @param {object} props
 * @param {{lat: number, lng: number}} props.center The view refits when this or `radiusKm` changes.
 * @param {number} props.radiusKm
 * @param {{id: string, lat: number, lng: number, label: string, accessibilityLabel: string}[]} props.markers
 *   In order of priority: a pin of several markers shows the label of the first.
 * @param {string | null} [props.selectedId]
 * @param {(ids: string[]) => void} props.onSelect Receives the ids under the tapped pin, or none
 *   for a tap on the map.
 * @param {number} [props.bottomInset] Height of whatever the caller lays over the bottom edge.
 */
export default function MarkerMap({ style, ...props }) {
  const [viewport, handleLayout] = useViewport();

  return (
    <View testID="map" onLayout={handleLayout} style={[styles.map, style]}>
      {viewport && <MeasuredMap viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: mapColors.land },
  radiusLabel: { alignItems: "center" },
});
