import { useMutation } from "@tanstack/react-query";

import { invalidateTopics } from "@/api/queryClient";

import notificationsApi from "../api/notificationsApi";
import openLink from "../lib/openLink";

/** Returns `openNotification(notification)`. Offline it still opens, and stays unread. */
export default function useOpenNotification() {
  const { mutate: markRead } = useMutation({
    mutationFn: notificationsApi.markRead,
    onSuccess: () => invalidateTopics(["notifications"]),
  });

  return function openNotification({ id, link, readAt }) {
    if (!readAt) markRead(id);
    openLink(link);
  };
}
