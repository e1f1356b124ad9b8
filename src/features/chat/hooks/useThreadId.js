import { useQuery } from "@tanstack/react-query";

import chatApi from "../api/chatApi";
import { chatKeys } from "../lib/chatCache";

/** Finds or creates the thread. The call is idempotent, and as a query it also answers offline. */
export default function useThreadId(jobId, workerId) {
  return useQuery({
    queryKey: ["threads", "id", jobId, workerId],
    async queryFn({ client }) {
      const thread = await chatApi.openThread(jobId, workerId);
      client.setQueryData(chatKeys.getDetail(thread.id), thread);
      return thread.id;
    },
    staleTime: "static",
  });
}
