import { attendanceQueueHandlers } from "@/features/attendance";
import { MESSAGE_ITEM_TYPE, messageQueueHandler } from "@/features/chat";

/** @type {Record<string, import("@/features/queue").QueueHandler>} Handlers by queue item type. */
const queueHandlers = {
  ...attendanceQueueHandlers,
  [MESSAGE_ITEM_TYPE]: messageQueueHandler,
};

export default queueHandlers;
