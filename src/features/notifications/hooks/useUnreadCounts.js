import { useQuery } from "@tanstack/react-query";

import notificationsApi from "../api/notificationsApi";

export const UNREAD_COUNTS_KEY = ["notifications", "counts"];
const NO_UNREAD = { notifications: 0, messages: 0 };

/** Returns `{ notifications, messages }`: one request for the bell and the chat tab. */
export default function useUnreadCounts() {
  const query = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: notificationsApi.getUnreadCounts,
  });
  return query.data ?? NO_UNREAD;
}
