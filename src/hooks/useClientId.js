import { useCallback, useState } from "react";
import uuid from "react-native-uuid";

/**
 * Returns `[id, renewId]`. Send `id` with a create call, so that a retry makes no duplicate;
 * call `renewId` after a success when the form stays mounted.
 */
export default function useClientId() {
  const [id, setId] = useState(() => uuid.v4());
  const renewId = useCallback(() => setId(uuid.v4()), []);
  return [id, renewId];
}
