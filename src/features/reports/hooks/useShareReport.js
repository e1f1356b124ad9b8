import useApiMutation from "@/hooks/useApiMutation";
import { useServices } from "@/services/ServicesContext";

import reportsApi from "../api/reportsApi";

/** `report` is "musterRoll" or "wageRegister". */
export default function useShareReport(report) {
  const { files } = useServices();
  const getDownload =
    report === "musterRoll" ? reportsApi.getMusterRoll : reportsApi.getWageRegister;
  return useApiMutation({
    mutationFn: ({ siteId, period }) => files.shareDownload(getDownload(siteId, period)),
  });
}
