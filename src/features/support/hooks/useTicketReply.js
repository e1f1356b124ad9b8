import { useState } from "react";

import useDiscardGuard from "@/components/form/useDiscardGuard";
import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";

import supportApi from "../api/supportApi";

/** Returns the props of a `Composer`. The draft stays until the server has stored it. */
export default function useTicketReply(ticketId) {
  const [draft, setDraft] = useState("");
  const [messageId, renewMessageId] = useClientId();
  useDiscardGuard(draft.trim() !== "");
  const mutation = useApiMutation({
    mutationFn: (message) => supportApi.createMessage(ticketId, message),
    topics: ["tickets"],
    onSuccess: (_, { body }) => setDraft((text) => (text === body ? "" : text)),
  });

  // The id names one text: the server would take an edited draft for a retry and drop it.
  function changeDraft(text) {
    setDraft(text);
    renewMessageId();
  }

  return {
    value: draft,
    onChangeText: changeDraft,
    onSend: () => mutation.mutate({ id: messageId, body: draft }),
    isSending: mutation.isPending,
  };
}
