import useApiMutation from "@/hooks/useApiMutation";
import { useServices } from "@/services/ServicesContext";

import accountApi from "../api/accountApi";

export default function useDataExport() {
  const { files } = useServices();
  return useApiMutation({ mutationFn: () => files.shareDownload(accountApi.getDataExport()) });
}
