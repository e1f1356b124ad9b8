import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";
import { getScreenPoint, OVERSCAN } from "../lib/camera";
import { placeLabels } from "../lib/labels";
import Basemap from "./Basemap";
import PlaceLabels from "./PlaceLabels";

function Drawing({ tiles, drawnCamera, liveCamera, viewport, obstacles, children }) {
  const labels = useMemo(() => {
    const places = tiles.flatMap((tile) => tile.places);
    return placeLabels(places, drawnCamera, viewport, obstacles);
  }, [tiles, drawnCamera, viewport, obstacles]);

  const animatedStyle = useAnimatedStyle(() => {
    const camera = { x: liveCamera.x.get(), y: liveCamera.y.get(), zoom: liveCamera.zoom.get() };
    const { x, y } = getScreenPoint(drawnCamera, camera, viewport);
    return {
      transform: [
        { translateX: x - viewport.width / 2 },
        { translateY: y - viewport.height / 2 },
        { scale: 2 ** (camera.zoom - drawnCamera.zoom) },
      ],
    };
  });

  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;
  return (
    <Animated.View aria-hidden style={[styles.canvas, animatedStyle]}>
      <Svg width={width} height={height} viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}>
        <Basemap tiles={tiles} camera={drawnCamera} viewport={viewport} />
        {children}
        <PlaceLabels labels={labels} />
      </Svg>
    </Animated.View>
  );
}

/**
 * Draws the basemap, the SVG `children` and the place names for `drawnCamera`, and transforms the
 * result to follow `liveCamera`. Names avoid the boxes in `obstacles`.
 */
export default function MapCanvas(props) {
  const { x, y, zoom } = props.drawnCamera;
  // An animated style follows a re-render one frame late, which would show the new drawing under
  // the old transform. A remount computes the initial style in the same commit.
  return <Drawing key={`${x}/${y}/${zoom}`} {...props} />;
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN, pointerEvents: "none" },
});
