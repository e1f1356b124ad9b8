import ApiError from "@/api/ApiError";
import { useServices } from "@/services/ServicesContext";

import useApiMutation from "./useApiMutation";

function convertDownloadError(error) {
  if (error.code === "network") return ApiError.createNetworkError();
  if (!error.serverMessage) return error;
  return new ApiError({ code: error.code, message: error.serverMessage, status: error.status });
}

/**
 * Downloads a file from the API and opens the share sheet. Returns a `useApiMutation` result;
 * `getDownload` turns the argument of its `mutate` into `{ url, headers, fileName, mimeType }`.
 */
export default function useShareDownload(getDownload) {
  const { files } = useServices();

  return useApiMutation({
    async mutationFn(variables) {
      try {
        await files.shareDownload(getDownload(variables));
      } catch (error) {
        throw convertDownloadError(error);
      }
    },
  });
}
