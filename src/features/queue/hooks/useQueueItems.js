import { useMemo } from "react";
import { useSelector } from "react-redux";

import { selectQueueItems } from "@/redux/queueSlice";

/**
 * Returns the unsent items of `type` (of every type when omitted), oldest first.
 * @returns {import("../lib/createQueue").QueueItem[]}
 */
export default function useQueueItems(type) {
  const items = useSelector(selectQueueItems);
  return useMemo(() => items.filter((item) => !type || item.type === type), [items, type]);
}
