import queryClient from "@/api/queryClient";
import scheduleRefetch from "@/api/scheduleRefetch";

export const chatKeys = {
  list: ["threads", "list"],
  getDetail: (threadId) => ["threads", "detail", threadId],
  getMessages: (threadId) => ["threads", "messages", threadId],
  getDraft: (threadId) => ["threads", "draft", threadId],
};

export function findListedThread(threadId) {
  const pages = queryClient.getQueryData(chatKeys.list)?.pages ?? [];
  return pages.flatMap((page) => page.items).find((thread) => thread.id === threadId);
}

/** Replaces the cached pages of a thread with `update(pages)`. */
async function updatePages(threadId, update) {
  const queryKey = chatKeys.getMessages(threadId);
  const state = queryClient.getQueryState(queryKey);
  // A response in flight may predate the update, and would overwrite it.
  const isFetching = state?.fetchStatus === "fetching";
  if (isFetching) await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: update(data.pages) });
  // `setQueryData` marks the whole query as fresh, which older changes may not be.
  if (isFetching || state?.isInvalidated) scheduleRefetch(queryKey);
}

/** Adds a message from an event or an acknowledgement, and fetches any that were missed before it. */
export async function addMessage(message) {
  scheduleRefetch(chatKeys.list);
  await updatePages(message.threadId, (pages) => {
    const [newestPage, ...olderPages] = pages;
    if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return pages;
    if (message.sequence !== (newestPage.items[0]?.sequence ?? 0) + 1) {
      scheduleRefetch(chatKeys.getMessages(message.threadId));
    }
    const items = [message, ...newestPage.items].sort((a, b) => b.sequence - a.sequence);
    return [{ ...newestPage, items }, ...olderPages];
  });
}

export async function applyReadReceipt({ threadId, readerId, sequence, readAt }) {
  const isNewlyRead = (message) =>
    !message.readAt && message.senderId !== readerId && message.sequence <= sequence;
  scheduleRefetch(chatKeys.list, ["notifications"]);
  await updatePages(threadId, (pages) =>
    pages.map((page) => ({
      ...page,
      items: page.items.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
    })),
  );
}
