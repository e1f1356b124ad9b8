import { containsPoint, createBox, expandBox, getViewportBox, hasOverlap } from "./boxes";
import { getScreenPoint, OVERSCAN, projectPosition } from "./camera";
import { clusterMarkers, getPinBox, getPinSize } from "./clusters";
import { listOverlayBoxes } from "./overlays";
import { getRingTop } from "./ring";

export const RADIUS_LABEL_SIZE = { width: 72, height: 22 };
const CENTER_DOT_SIZE = 20;

/**
 * Positions what the marker map draws over the basemap. `obstacles` are the boxes that place names
 * avoid; `radiusLabelPoint` is null when a pin or the centre's dot covers the top of the ring.
 */
export function layOutMarkers({ markers, ring, center, bottomInset }, camera, viewport) {
  const getPoint = (point) => getScreenPoint(point, camera, viewport);
  const canvasBox = expandBox(getViewportBox(viewport), OVERSCAN);
  const pinSize = getPinSize(markers);
  const clusters = clusterMarkers(markers, camera.zoom, pinSize).filter(({ point }) =>
    containsPoint(canvasBox, getPoint(point)),
  );
  const centerPoint = getPoint(projectPosition(center));
  const obstacles = [
    ...clusters.map(({ point }) => getPinBox(getPoint(point), pinSize)),
    createBox(centerPoint, CENTER_DOT_SIZE, CENTER_DOT_SIZE),
    ...listOverlayBoxes(viewport, { buttonCount: 3, bottomInset }),
  ];

  const ringTop = getRingTop(ring);
  const radiusLabelBox = getPinBox(getPoint(ringTop), RADIUS_LABEL_SIZE);
  const isCovered = obstacles.some((box) => hasOverlap(box, radiusLabelBox));
  if (!isCovered) obstacles.push(radiusLabelBox);

  return {
    pinSize,
    clusters,
    centerPoint,
    radiusLabelPoint: isCovered ? null : ringTop,
    obstacles,
  };
}
