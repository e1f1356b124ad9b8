import usePagedQuery from "@/hooks/usePagedQuery";

import supportApi from "../api/supportApi";

/** The replies of a ticket, newest first. */
export default function useTicketMessages(id) {
  return usePagedQuery({
    queryKey: ["tickets", id, "messages"],
    fetchPage: (cursor) => supportApi.listMessages(id, cursor),
  });
}
