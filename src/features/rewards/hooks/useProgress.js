import { useQuery } from "@tanstack/react-query";

import rewardsApi from "../api/rewardsApi";

export default function useProgress() {
  return useQuery({ queryKey: ["rewards", "progress"], queryFn: rewardsApi.getProgress });
}
