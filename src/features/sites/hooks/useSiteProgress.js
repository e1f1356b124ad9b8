import { useQuery } from "@tanstack/react-query";

import usePagedQuery from "@/hooks/usePagedQuery";

import sitesApi from "../api/sitesApi";

export default function useSiteProgress(siteId) {
  const siteQuery = useQuery({
    queryKey: ["sites", siteId, "progress"],
    queryFn: () => sitesApi.getProgress(siteId),
  });
  const updatesQuery = usePagedQuery({
    queryKey: ["sites", siteId, "progressUpdates"],
    fetchPage: (cursor) => sitesApi.listProgressUpdates(siteId, { cursor }),
  });
  return { siteQuery, updatesQuery };
}
