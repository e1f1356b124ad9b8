import usePagedQuery from "@/hooks/usePagedQuery";

import rewardsApi from "../api/rewardsApi";

export default function useRewards() {
  return usePagedQuery({ queryKey: ["rewards", "ledger"], fetchPage: rewardsApi.listRewards });
}
