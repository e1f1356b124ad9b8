import usePagedQuery from "@/hooks/usePagedQuery";

import jobsApi from "../api/jobsApi";

/** @param {"open" | "filled" | "past"} group */
export default function useOwnJobs(group) {
  return usePagedQuery({
    queryKey: ["jobs", "own", group],
    fetchPage: (cursor) => jobsApi.listOwnJobs({ group, cursor }),
  });
}
