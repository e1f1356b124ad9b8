import { useQuery } from "@tanstack/react-query";

import jobsApi from "../api/jobsApi";

export default function useWageGuide(siteId, role) {
  return useQuery({
    queryKey: ["config", "wageGuide", siteId, role],
    queryFn: () => jobsApi.getWageGuide({ siteId: siteId ?? undefined, role }),
  });
}
