import { memo } from "react";
import { G, Path } from "react-native-svg";
import { mapColors } from "@/assets/theme/mapColors";
import { buildGridPath, buildLayerPaths } from "../lib/paths";
import { getScale } from "../lib/scale";

// Roads, railways and rivers can be kilometres off, which misleads at neighbourhood zoom. A grid
// of the scale bar's length replaces them, so that a drag is still visible on empty land.
const NEIGHBORHOOD_ZOOM = 13;

function Line({ path, color, width, ...props }) {
  return path ? <Path d={path} fill="none" stroke={color} strokeWidth={width} {...props} /> : null;
}

function Area({ path, color }) {
  return path ? <Path d={path} fill={color} /> : null;
}

function Basemap({ tiles, camera, viewport }) {
  const paths = buildLayerPaths(tiles, camera, viewport);
  // Line widths are multiples of `unit`, which grows with the zoom.
  const unit = 0.5 + (camera.zoom - 6) * 0.22;

  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      <Area path={paths.urbanAreas} color={mapColors.urbanArea} />
      <Area path={paths.ocean} color={mapColors.water} />
      <Area path={paths.lakes} color={mapColors.water} />
      {camera.zoom < NEIGHBORHOOD_ZOOM ? (
        <>
          <Line path={paths.rivers} color={mapColors.river} width={unit * 2.2} />
          <Line path={paths.railways} color={mapColors.railway} width={unit * 1.7} />
          {camera.zoom >= 8 && (
            <Line
              path={paths.railways}
              color={mapColors.halo}
              width={unit * 0.8}
              strokeDasharray={[7, 7]}
              strokeLinecap="butt"
            />
          )}
          <Line
            path={paths.secondaryRoads}
            color={mapColors.secondaryRoadCasing}
            width={unit * 2.8}
          />
          <Line path={paths.primaryRoads} color={mapColors.primaryRoadCasing} width={unit * 3.4} />
          <Line path={paths.secondaryRoads} color={mapColors.secondaryRoad} width={unit * 1.8} />
          <Line path={paths.primaryRoads} color={mapColors.primaryRoad} width={unit * 2.3} />
        </>
      ) : (
        <Line
          path={buildGridPath(camera, viewport, getScale(camera).width)}
          color={mapColors.grid}
          width={1}
          strokeOpacity={0.12}
        />
      )}
    </G>
  );
}

export default memo(Basemap);
