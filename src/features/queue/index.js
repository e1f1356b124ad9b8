/**
 * How one type of item is sent; registered in src/queueHandlers.js.
 *
 * @typedef {object} QueueHandler
 * @property {(item: import("./lib/createQueue").QueueItem, services: object) => Promise<unknown>} send
 *   Must be idempotent. A retryable `ApiError` keeps the item queued; any other error fails it.
 * @property {(item: object, t: Function) => { icon: string, title: string }} describe
 * @property {(item: object, services: object) => unknown} [onDiscard] Deletes the item's files.
 */

export { default as QueueItemCard } from "./components/QueueItemCard";
export { default as SyncBanner } from "./components/SyncBanner";
export { default as useQueueItems } from "./hooks/useQueueItems";
export { default as useQueueReplay } from "./hooks/useQueueReplay";
export { default as QueueRefusal } from "./lib/QueueRefusal";
export { discardQueueItem, enqueue, flushQueue, retryQueueItem } from "./lib/userQueue";
