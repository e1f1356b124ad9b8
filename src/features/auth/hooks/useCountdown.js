import { useEffect, useState } from "react";

/** Returns `[remainingSeconds, restart(seconds)]`. It follows the clock, so it survives a pause. */
export default function useCountdown(initialSeconds) {
  const [now, setNow] = useState(() => Date.now());
  const [endTime, setEndTime] = useState(now + initialSeconds * 1000);
  const remainingSeconds = Math.max(0, Math.ceil((endTime - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart(seconds) {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * 1000);
  }

  return [remainingSeconds, restart];
}
