import { useEffect, useState } from "react";

const NORMAL_SEND_TIME_MS = 5_000;

/** Returns true once `hasWaitingItems` has held for longer than a normal send takes. */
export default function useIsQueueDelayed(hasWaitingItems) {
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasWaitingItems) return undefined;
    const timer = setTimeout(() => setIsDelayed(true), NORMAL_SEND_TIME_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasWaitingItems]);

  return isDelayed;
}
