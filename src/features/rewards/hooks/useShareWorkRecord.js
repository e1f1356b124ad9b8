import useShareDownload from "@/hooks/useShareDownload";

import rewardsApi from "../api/rewardsApi";

export default function useShareWorkRecord() {
  return useShareDownload(rewardsApi.getWorkRecordDownload);
}
