import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { enqueue } from "@/features/queue";

import { MESSAGE_ITEM_TYPE } from "../lib/messageQueue";

/** Returns `sendMessage({ body?, photoPath? })`, which resolves to whether it was queued. */
export default function useSendMessage(thread) {
  const { t } = useTranslation();

  return async function sendMessage({ body = "", photoPath }) {
    const payload = { threadId: thread.id, peerName: thread.peer.name, body, photoPath };
    try {
      await enqueue(MESSAGE_ITEM_TYPE, payload);
      return true;
    } catch {
      showToast(t("common.error.message"), { type: "error" });
      return false;
    }
  };
}
