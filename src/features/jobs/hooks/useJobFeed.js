import useMe from "@/hooks/useMe";
import usePagedQuery from "@/hooks/usePagedQuery";

import jobsApi from "../api/jobsApi";

export default function useJobFeed({ radiusKm, role, durationType, pinCode, limit }) {
  const me = useMe();
  const params = {
    radiusKm,
    role: role ?? undefined,
    durationType: durationType ?? undefined,
    pinCode: pinCode ?? me.pinCode,
    limit,
  };
  return usePagedQuery({
    // The order depends on the worker's skill.
    queryKey: ["jobs", "feed", me.workerProfile.skill, params],
    fetchPage: (cursor) => jobsApi.listFeedJobs({ ...params, cursor }),
  });
}
