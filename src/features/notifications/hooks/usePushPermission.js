import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

const QUERY_KEY = ["config", "pushPermission"];

/** `permission` is undefined until the phone has answered, and is reread on return from Settings. */
export default function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  }

  return { permission, requestPermission };
}
