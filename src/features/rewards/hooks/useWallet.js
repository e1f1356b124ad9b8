import { useQuery } from "@tanstack/react-query";

import rewardsApi from "../api/rewardsApi";

export default function useWallet() {
  return useQuery({ queryKey: ["rewards", "wallet"], queryFn: rewardsApi.getWallet });
}
