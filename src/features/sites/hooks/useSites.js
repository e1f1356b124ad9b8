import { useQuery } from "@tanstack/react-query";

import fetchAllPages from "@/api/fetchAllPages";

import sitesApi from "../api/sitesApi";

export const SITE_LIST_KEY = ["sites", "list"];

/** Returns the query for all of the seeker's sites, newest first. */
export default function useSites() {
  return useQuery({ queryKey: SITE_LIST_KEY, queryFn: () => fetchAllPages(sitesApi.listSites) });
}
