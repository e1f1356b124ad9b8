import { useMemo } from "react";

import { useQueueItems } from "@/features/queue";

import { indexQueuedMarks } from "../lib/marks";
import { MARKS_ITEM_TYPE } from "../lib/queueHandlers";

export default function useQueuedMarks() {
  const items = useQueueItems(MARKS_ITEM_TYPE);
  return useMemo(() => indexQueuedMarks(items), [items]);
}
