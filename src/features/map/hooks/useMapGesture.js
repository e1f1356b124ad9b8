import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getScreenPoint, OVERSCAN, panCamera, zoomCamera } from "../lib/camera";

// Under Android's 8 dp scroll slop, so that the map wins over a scrolling form around it.
const PAN_MIN_DISTANCE = 6;
const FLING_SECONDS = 0.12;
const MAX_ZOOM_DRIFT = 0.75;

/**
 * Returns the pan and pinch gesture. With `isCenterPinned`, a pinch keeps the middle of the map in
 * place and a drag has no momentum. `onPanEnd` receives the camera after each drag.
 */
export default function useMapGesture(controller, viewport, { isCenterPinned, onPanEnd } = {}) {
  const lastDrawnCamera = useSharedValue(null);
  const hasPanned = useSharedValue(false);
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const { getCamera, getTargetCamera, setCamera, redrawMap, moveCamera } = controller;

    const startGesture = () => {
      "worklet";
      lastDrawnCamera.set(setCamera(getCamera()));
    };

    // A long gesture would run off the drawing, so it also redraws when the overscan is used up.
    const followGesture = (nextCamera) => {
      "worklet";
      const camera = setCamera(nextCamera);
      const drawn = lastDrawnCamera.get();
      const { x, y } = getScreenPoint(drawn, camera, viewport);
      const drift = Math.max(Math.abs(x - viewport.width / 2), Math.abs(y - viewport.height / 2));
      if (drift > OVERSCAN * 0.8 || drawn.zoom - camera.zoom > MAX_ZOOM_DRIFT) {
        lastDrawnCamera.set(camera);
        redrawMap(camera);
      }
    };

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .minDistance(PAN_MIN_DISTANCE)
      .averageTouches(true)
      .onStart(startGesture)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // The fingers of a pinch never lift together, and the last one must not move the pin.
        if (numberOfPointers > 1) hasPinched.set(true);
        if (isCenterPinned && hasPinched.get()) return;
        hasPanned.set(true);
        followGesture(panCamera(getCamera(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const camera = getCamera();
        const getFling = (velocity) =>
          isCenterPinned || hasPinched.get()
            ? 0
            : Math.max(-OVERSCAN, Math.min(OVERSCAN, velocity * FLING_SECONDS));
        moveCamera(panCamera(camera, { x: getFling(velocityX), y: getFling(velocityY) }));
        if (onPanEnd && hasPanned.get()) scheduleOnRN(onPanEnd, camera);
        hasPanned.set(false);
        hasPinched.set(false);
      });

    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .onStart(startGesture)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = isCenterPinned
          ? { x: 0, y: 0 }
          : { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
        followGesture(zoomCamera(getCamera(), Math.log2(scaleChange), focus));
      })
      .onEnd(() => redrawMap(getTargetCamera()));

    return Gesture.Simultaneous(pan, pinch);
  }, [controller, viewport, isCenterPinned, onPanEnd, lastDrawnCamera, hasPanned, hasPinched]);
}
