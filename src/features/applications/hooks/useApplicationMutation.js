import { useQueryClient } from "@tanstack/react-query";

import useApiMutation from "@/hooks/useApiMutation";

const TOPICS = ["applications", "jobs", "dashboard"];

/** Stays pending until the screen has its new data, so that a stale button cannot be pressed. */
export default function useApplicationMutation({ topics = [], onSuccess, ...options }) {
  const queryClient = useQueryClient();

  function waitForRefetch(queryKey) {
    return queryClient.refetchQueries({ queryKey, type: "active" }, { cancelRefetch: false });
  }

  return useApiMutation({
    ...options,
    topics: [...TOPICS, ...topics],
    onSuccess(data) {
      onSuccess?.(data);
      return Promise.all([waitForRefetch(["applications"]), waitForRefetch(["jobs", "detail"])]);
    },
  });
}
