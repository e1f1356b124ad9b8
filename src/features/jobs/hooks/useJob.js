import { useQuery } from "@tanstack/react-query";

import jobsApi from "../api/jobsApi";
import { getJobKey } from "../lib/jobCache";

/** A worker's distance is measured from `pinCode`, by default their own. */
export default function useJob(id, pinCode) {
  return useQuery({
    queryKey: getJobKey(id, pinCode),
    queryFn: () => jobsApi.getJob(id, { pinCode }),
  });
}
