import { useMemo } from "react";
import { listTiles, loadTile } from "../lib/tiles";

export default function useTiles(camera, viewport) {
  return useMemo(() => listTiles(camera, viewport).map(loadTile), [camera, viewport]);
}
