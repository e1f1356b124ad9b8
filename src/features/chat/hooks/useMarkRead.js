import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import useIsOnline from "@/hooks/useIsOnline";
import useSession from "@/hooks/useSession";

import chatApi from "../api/chatApi";
import { applyReadReceipt } from "../lib/chatCache";

const MAX_RETRY_COUNT = 2;

const isAppInForeground = () => focusManager.isFocused();

/** Marks the other side's `messages` (newest first) as read while the user can see them. */
export default function useMarkRead(threadId, messages) {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, isAppInForeground);
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence) => chatApi.markRead(threadId, sequence),
    onSuccess: (_, sequence) =>
      applyReadReceipt({ threadId, readerId: userId, sequence, readAt: new Date().toISOString() }),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && error.isRetryable,
  });
  const unreadSequence = messages.find(
    (message) => message.senderId !== userId && !message.readAt,
  )?.sequence;
  const canMarkRead = isOnline && isScreenFocused && isInForeground;

  useEffect(() => {
    if (unreadSequence && canMarkRead) markRead(unreadSequence);
  }, [canMarkRead, markRead, unreadSequence]);
}
