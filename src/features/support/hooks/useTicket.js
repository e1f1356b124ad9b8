import { useQuery } from "@tanstack/react-query";

import supportApi from "../api/supportApi";

export default function useTicket(id) {
  return useQuery({ queryKey: ["tickets", id], queryFn: () => supportApi.getTicket(id) });
}
