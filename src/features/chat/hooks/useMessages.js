import { useMemo } from "react";

import { useQueueItems } from "@/features/queue";
import usePagedQuery from "@/hooks/usePagedQuery";
import useSession from "@/hooks/useSession";

import chatApi from "../api/chatApi";
import { chatKeys } from "../lib/chatCache";
import { MESSAGE_ITEM_TYPE } from "../lib/messageQueue";
import { buildMessageRows } from "../lib/messageRows";

const POLL_INTERVAL_MS = 10_000;

/** Returns the paged `query` of stored messages, and `rows`, which include the unsent ones. */
export default function useMessages(threadId, { shouldPoll }) {
  const { userId } = useSession();
  const queueItems = useQueueItems(MESSAGE_ITEM_TYPE);
  const query = usePagedQuery({
    queryKey: chatKeys.getMessages(threadId),
    fetchPage: (cursor) => chatApi.listMessages(threadId, cursor),
    refetchInterval: shouldPoll && POLL_INTERVAL_MS,
  });
  const rows = useMemo(() => {
    const unsentItems = queueItems.filter(({ payload }) => payload.threadId === threadId);
    return buildMessageRows(query.items, unsentItems, userId);
  }, [query.items, queueItems, threadId, userId]);

  return { query, rows };
}
