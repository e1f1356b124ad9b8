import usePagedQuery from "@/hooks/usePagedQuery";

import jobsApi from "../api/jobsApi";

const PAGE_SIZE = 5;

export default function useSeekerJobs(seekerId) {
  return usePagedQuery({
    queryKey: ["jobs", "seeker", seekerId],
    fetchPage: (cursor) => jobsApi.listSeekerJobs(seekerId, { limit: PAGE_SIZE, cursor }),
  });
}
