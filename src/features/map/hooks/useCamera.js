import { useMemo, useState } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampCamera, getScreenPoint, MIN_ZOOM, OVERSCAN } from "../lib/camera";

const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

/**
 * Holds two cameras. The live one changes on the UI thread at every frame; `drawnCamera` is React
 * state and changes only when the map has to be redrawn. The worklets of `controller` run on
 * either thread.
 */
export default function useCamera(getInitialCamera, viewport, minZoom = MIN_ZOOM) {
  const [drawnCamera, setDrawnCamera] = useState(() =>
    clampCamera(getInitialCamera(), viewport, minZoom),
  );
  const x = useSharedValue(drawnCamera.x);
  const y = useSharedValue(drawnCamera.y);
  const zoom = useSharedValue(drawnCamera.zoom);
  const targetCamera = useSharedValue(drawnCamera);

  const controller = useMemo(() => {
    const getCamera = () => {
      "worklet";
      return { x: x.get(), y: y.get(), zoom: zoom.get() };
    };

    /** Returns where the camera comes to rest, which quick repeated taps build on. */
    const getTargetCamera = () => {
      "worklet";
      return targetCamera.get();
    };

    const setCamera = (camera) => {
      "worklet";
      const target = clampCamera(camera, viewport, minZoom);
      targetCamera.set(target);
      x.set(target.x);
      y.set(target.y);
      zoom.set(target.zoom);
      return target;
    };

    const redrawMap = (camera) => {
      "worklet";
      scheduleOnRN(setDrawnCamera, camera);
    };

    const moveCamera = (camera) => {
      "worklet";
      const current = getCamera();
      const target = clampCamera(camera, viewport, minZoom);
      const isZoomingIn = target.zoom > current.zoom;
      const { x: targetX, y: targetY } = isZoomingIn
        ? getScreenPoint(target, current, viewport)
        : getScreenPoint(current, target, viewport);
      const isFar =
        Math.abs(targetX - viewport.width / 2) > viewport.width / 2 + OVERSCAN ||
        Math.abs(targetY - viewport.height / 2) > viewport.height / 2 + OVERSCAN;
      // The drawing with the wider view covers the whole move, so it is the one on screen during it.
      if (isFar || !isZoomingIn) redrawMap(target);
      if (isFar) {
        setCamera(target);
        return;
      }
      targetCamera.set(target);
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
      zoom.set(
        withTiming(target.zoom, TIMING, (isFinished) => {
          if (isFinished && isZoomingIn) redrawMap(target);
        }),
      );
    };

    return { minZoom, getCamera, getTargetCamera, setCamera, redrawMap, moveCamera };
  }, [x, y, zoom, targetCamera, viewport, minZoom]);

  // Reanimated finds the shared values that a style depends on in plain objects, not in functions.
  const liveCamera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);

  return { drawnCamera, liveCamera, controller };
}
