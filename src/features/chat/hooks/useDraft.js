import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { chatKeys } from "../lib/chatCache";

/** Returns `[draft, setDraft]`. The query cache keeps it across restarts, for this user only. */
export default function useDraft(threadId) {
  const queryClient = useQueryClient();
  const queryKey = chatKeys.getDraft(threadId);
  const [draft, setDraft] = useState(() => queryClient.getQueryData(queryKey) ?? "");

  function saveDraft(text) {
    setDraft(text);
    queryClient.setQueryData(queryKey, text);
  }

  return [draft, saveDraft];
}
