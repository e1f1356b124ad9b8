import usePagedQuery from "@/hooks/usePagedQuery";

import supportApi from "../api/supportApi";

export default function useTickets() {
  return usePagedQuery({ queryKey: ["tickets", "list"], fetchPage: supportApi.listTickets });
}
