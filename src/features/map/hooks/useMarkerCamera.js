import { useEffect, useRef } from "react";
import { fitPoints, getRevealOffset, MAX_ZOOM, panCamera, projectPosition } from "../lib/camera";
import { FOOTER_HEIGHT } from "../lib/overlays";
import { getRingPoints } from "../lib/ring";
import useCamera from "./useCamera";

/** The camera of the marker map: it fits `ring` and keeps `selectedMarker` above `bottomInset`. */
export default function useMarkerCamera({ viewport, ring, bottomInset, selectedMarker }) {
  const bottom = bottomInset + FOOTER_HEIGHT;
  // On a tall screen the ring sits above the middle, clear of the buttons and of a card.
  const lift = Math.max(0, (viewport.height - viewport.width - bottom) / 2);
  const ringPadding = { x: 20, top: 28, bottom: bottom + lift };
  const getRingCamera = () => fitPoints(getRingPoints(ring), viewport, ringPadding);
  const camera = useCamera(getRingCamera, viewport);
  const { getTargetCamera, moveCamera } = camera.controller;
  const fitRing = () => moveCamera(getRingCamera());

  // Only a new ring or a new size refits: a card that opens must not undo the user's zoom.
  const fitted = useRef({ ring, viewport });
  useEffect(() => {
    if (fitted.current.ring === ring && fitted.current.viewport === viewport) return;
    fitted.current = { ring, viewport };
    fitRing();
  });

  const { lat, lng } = selectedMarker ?? {};
  useEffect(() => {
    if (lat === undefined) return;
    const target = getTargetCamera();
    const padding = { x: 100, top: 60, bottom: bottom + 32 };
    const offset = getRevealOffset(projectPosition({ lat, lng }), target, viewport, padding);
    if (offset.x !== 0 || offset.y !== 0) moveCamera(panCamera(target, offset));
  }, [lat, lng, bottom, viewport, getTargetCamera, moveCamera]);

  function expandCluster({ markers }) {
    const { zoom } = getTargetCamera();
    const zoomRange = [zoom + 1, zoom + 3].map((value) => Math.min(value, MAX_ZOOM));
    const padding = { x: 100, top: 100, bottom: bottom + 60 };
    moveCamera(fitPoints(markers.map(projectPosition), viewport, padding, zoomRange));
  }

  return { ...camera, fitRing, expandCluster };
}
