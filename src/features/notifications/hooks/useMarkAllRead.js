import useApiMutation from "@/hooks/useApiMutation";

import notificationsApi from "../api/notificationsApi";

export default function useMarkAllRead() {
  return useApiMutation({ mutationFn: notificationsApi.markAllRead, topics: ["notifications"] });
}
