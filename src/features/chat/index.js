export { default as ChatRoom } from "./components/ChatRoom";
export { default as MessagesSkeleton } from "./components/MessagesSkeleton";
export { default as ThreadListScreen } from "./components/ThreadListScreen";
export { default as useChatEvents } from "./hooks/useChatEvents";
export { default as useThread } from "./hooks/useThread";
export { default as useThreadId } from "./hooks/useThreadId";
export { MESSAGE_ITEM_TYPE, messageQueueHandler } from "./lib/messageQueue";
