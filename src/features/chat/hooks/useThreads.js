import usePagedQuery from "@/hooks/usePagedQuery";

import chatApi from "../api/chatApi";
import { chatKeys } from "../lib/chatCache";

export default function useThreads() {
  return usePagedQuery({ queryKey: chatKeys.list, fetchPage: chatApi.listThreads });
}
