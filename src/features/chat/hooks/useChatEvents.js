import useSocketEvent from "@/hooks/useSocketEvent";

import { addMessage, applyReadReceipt } from "../lib/chatCache";

/** Keeps the cached threads current on every screen. */
export default function useChatEvents() {
  useSocketEvent("message:new", addMessage);
  useSocketEvent("message:read", applyReadReceipt);
}
