import { useEffect, useState } from "react";

const THRESHOLD_MS = 5_000;

/** Returns true once `condition` has held for longer than a normal network round trip takes. */
export default function useIsProlonged(condition) {
  const [isProlonged, setIsProlonged] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setIsProlonged(true), THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsProlonged(false);
    };
  }, [condition]);

  return isProlonged;
}
