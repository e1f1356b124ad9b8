/** @type {Record<string, import("@/features/queue").QueueHandler>} Handlers by queue item type. */
const queueHandlers = {};

export default queueHandlers;
