import queryClient from "@/api/queryClient";

export const JOB_TOPICS = ["jobs", "dashboard", "sites"];

export function getJobKey(id, pinCode) {
  return pinCode ? ["jobs", "detail", id, pinCode] : ["jobs", "detail", id];
}

export function cacheJob(job) {
  queryClient.setQueryData(getJobKey(job.id), job);
}
