import { geoPath } from "d3-geo";
import { G, Path } from "react-native-svg";
import { colors } from "@/assets/theme";
import { mapColors } from "@/assets/theme/mapColors";
import { createScreenProjection, OVERSCAN } from "../lib/camera";

// The clip adds edges to the ring's outline; this margin keeps them off the canvas.
const CLIP_MARGIN = OVERSCAN + 8;

/** Outlines the GeoJSON polygon `ring` and fades the map outside it. */
export default function RadiusRing({ ring, camera, viewport }) {
  const right = viewport.width + CLIP_MARGIN;
  const bottom = viewport.height + CLIP_MARGIN;
  const projection = createScreenProjection(camera, viewport).clipExtent([
    [-CLIP_MARGIN, -CLIP_MARGIN],
    [right, bottom],
  ]);
  const ringPath = geoPath(projection).digits(1)(ring) ?? "";
  const outsidePath = `M${-CLIP_MARGIN} ${-CLIP_MARGIN}H${right}V${bottom}H${-CLIP_MARGIN}Z${ringPath}`;

  return (
    <G stroke={colors.primary} fillRule="evenodd">
      <Path d={outsidePath} fill={mapColors.halo} fillOpacity={0.4} strokeWidth={1.5} />
      <Path d={outsidePath} fill="none" strokeOpacity={0.1} strokeWidth={7} />
    </G>
  );
}
