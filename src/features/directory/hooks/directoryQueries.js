import { useQuery } from "@tanstack/react-query";

import usePagedQuery from "@/hooks/usePagedQuery";

import directoryApi from "../api/directoryApi";

export function useNearbyWorkers(filters) {
  return usePagedQuery({
    queryKey: ["workers", "nearby", filters],
    fetchPage: (cursor) => directoryApi.searchWorkers({ ...filters, cursor }),
  });
}

export function usePastWorkers() {
  return usePagedQuery({
    queryKey: ["workers", "past"],
    fetchPage: (cursor) => directoryApi.listPastWorkers({ cursor }),
    // The job that each worker is offered changes whenever a job opens or fills.
    staleTime: 0,
  });
}

export function useWorker(workerId) {
  return useQuery({
    queryKey: ["workers", workerId],
    queryFn: () => directoryApi.getWorker(workerId),
  });
}

export function useWorkerHistory(workerId) {
  return usePagedQuery({
    queryKey: ["workers", workerId, "history"],
    fetchPage: (cursor) => directoryApi.listWorkerHistory(workerId, { cursor }),
  });
}

export function useSeeker(seekerId) {
  return useQuery({
    queryKey: ["seekers", seekerId],
    queryFn: () => directoryApi.getSeeker(seekerId),
  });
}
