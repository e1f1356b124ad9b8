import usePagedQuery from "@/hooks/usePagedQuery";

import applicationsApi from "../api/applicationsApi";

export default function useApplicants(jobId, status) {
  return usePagedQuery({
    queryKey: ["applications", "job", jobId, status],
    fetchPage: (cursor) => applicationsApi.listApplicants(jobId, { status, cursor }),
  });
}
