import { useQuery } from "@tanstack/react-query";

import sitesApi from "../api/sitesApi";

export default function useSite(siteId) {
  return useQuery({ queryKey: ["sites", siteId], queryFn: () => sitesApi.getSite(siteId) });
}
