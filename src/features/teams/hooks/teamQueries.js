import { useQuery } from "@tanstack/react-query";

import fetchAllPages from "@/api/fetchAllPages";
import usePagedQuery from "@/hooks/usePagedQuery";

import teamsApi from "../api/teamsApi";

/** Returns the query for all teams, or those of one site. Teams of a site are adjacent. */
export function useTeams(siteId) {
  return useQuery({
    queryKey: ["teams", "list", siteId ?? null],
    queryFn: () => fetchAllPages((page) => teamsApi.listTeams({ siteId, ...page })),
  });
}

export function useTeam(teamId) {
  return useQuery({ queryKey: ["teams", teamId], queryFn: () => teamsApi.getTeam(teamId) });
}

export function useCandidates(teamId) {
  return usePagedQuery({
    queryKey: ["teams", teamId, "candidates"],
    fetchPage: (cursor) => teamsApi.listCandidates(teamId, { cursor }),
    // A hire adds a candidate without touching any team.
    staleTime: 0,
  });
}
