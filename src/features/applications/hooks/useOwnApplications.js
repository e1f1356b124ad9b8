import usePagedQuery from "@/hooks/usePagedQuery";

import applicationsApi from "../api/applicationsApi";

export default function useOwnApplications() {
  return usePagedQuery({
    queryKey: ["applications", "own"],
    fetchPage: (cursor) => applicationsApi.listOwnApplications({ cursor }),
  });
}
