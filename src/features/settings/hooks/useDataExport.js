import useShareDownload from "@/hooks/useShareDownload";

import accountApi from "../api/accountApi";

export default function useDataExport() {
  return useShareDownload(accountApi.getDataExport);
}
