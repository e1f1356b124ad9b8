import useShareDownload from "@/hooks/useShareDownload";

import reportsApi from "../api/reportsApi";

/** `report` is "musterRoll" or "wageRegister". */
export default function useShareReport(report) {
  const getDownload =
    report === "musterRoll" ? reportsApi.getMusterRoll : reportsApi.getWageRegister;
  return useShareDownload(({ siteId, period }) => getDownload(siteId, period));
}
