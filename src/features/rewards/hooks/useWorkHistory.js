import usePagedQuery from "@/hooks/usePagedQuery";

import rewardsApi from "../api/rewardsApi";

export default function useWorkHistory() {
  return usePagedQuery({
    queryKey: ["rewards", "workHistory"],
    fetchPage: rewardsApi.listWorkHistory,
  });
}
