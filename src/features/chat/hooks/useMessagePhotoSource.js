import { getApiUrl } from "@/api/client";
import useSession from "@/hooks/useSession";
import usePhotoSource from "@/services/usePhotoSource";

/** The image source of the queued file at `localPath`, or of the API's `remotePath`. */
export default function useMessagePhotoSource(localPath, remotePath) {
  const { token } = useSession();
  const url = remotePath ? getApiUrl(remotePath) : undefined;
  return usePhotoSource({ photoPath: localPath, url, token });
}
