import ReactNativeBlobUtil from "react-native-blob-util";
import Share from "react-native-share";

import DeviceError from "./DeviceError";

const DOWNLOAD_TIMEOUT_MS = 15_000;

// A file name may hold a site's name, which must not add a directory or break the file URL.
const sanitizeFileName = (fileName) => fileName.replace(/[\s/\\:*?"<>|#%]+/g, "-");

async function readServerMessage(response) {
  try {
    return (await response.json()).message;
  } catch {
    // A proxy's error page is not JSON.
    return undefined;
  }
}

async function downloadFile(url, headers, path) {
  const response = await ReactNativeBlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
    .fetch("GET", url, headers)
    .catch((cause) => {
      throw new DeviceError("network", { cause });
    });
  const { status } = response.info();
  if (status !== 200) {
    throw new DeviceError("refused", { status, serverMessage: await readServerMessage(response) });
  }
}

async function shareDownload({ url, headers, fileName, mimeType }) {
  // react-native-share's file provider serves the cache directory only.
  const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${sanitizeFileName(fileName)}`;
  await downloadFile(url, headers, path);
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}

async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}

export const files = { shareDownload, shareText };
