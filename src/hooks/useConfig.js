import { useQuery } from "@tanstack/react-query";

import systemApi from "@/api/systemApi";

const CONFIG_STALE_TIME_MS = 60 * 60 * 1000;

/** Returns the query for GET /config. */
export default function useConfig() {
  return useQuery({
    queryKey: ["config"],
    queryFn: systemApi.getConfig,
    staleTime: CONFIG_STALE_TIME_MS,
  });
}
