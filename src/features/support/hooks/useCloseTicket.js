import useApiMutation from "@/hooks/useApiMutation";

import supportApi from "../api/supportApi";

export default function useCloseTicket(id) {
  return useApiMutation({ mutationFn: () => supportApi.closeTicket(id), topics: ["tickets"] });
}
