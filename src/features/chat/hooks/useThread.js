import { useQuery } from "@tanstack/react-query";

import chatApi from "../api/chatApi";
import { chatKeys, findListedThread } from "../lib/chatCache";

export default function useThread(threadId) {
  return useQuery({
    queryKey: chatKeys.getDetail(threadId),
    queryFn: () => chatApi.getThread(threadId),
    initialData: () => findListedThread(threadId),
    initialDataUpdatedAt: 0,
  });
}
