import { useState } from "react";

/** Returns the size of a view (null before its first layout) and the `onLayout` that measures it. */
export default function useViewport() {
  const [viewport, setViewport] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A hidden tab reports 0 × 0; keeping the last size keeps the user's view.
    if (width === 0 || height === 0) return;
    setViewport((current) =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }

  return [viewport, handleLayout];
}
