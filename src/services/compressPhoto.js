import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import DeviceError from "./DeviceError";

const MAX_PHOTO_BYTES = 300_000;
// Best first. The last step fits the limit even for pure noise.
const COMPRESSION_STEPS = [
  { maxSide: 1600, quality: 0.7 },
  { maxSide: 1280, quality: 0.6 },
  { maxSide: 1024, quality: 0.5 },
  { maxSide: 640, quality: 0.4 },
];

async function encodeJpeg({ uri, width, height }, { maxSide, quality }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  try {
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // A bitmap is tens of megabytes, too much for a cheap phone to hold until garbage collection.
    image.release();
    return jpeg.uri;
  } catch (cause) {
    throw new DeviceError("unreadable", { cause });
  } finally {
    context.release();
  }
}

/**
 * Re-encodes a picked image as a JPEG of at most MAX_PHOTO_BYTES.
 * @template {{ size: number }} T
 * @param {(uri: string) => T | Promise<T>} openFile
 * @returns {Promise<T>}
 */
export default async function compressPhoto(asset, openFile) {
  for (const step of COMPRESSION_STEPS) {
    const file = await openFile(await encodeJpeg(asset, step));
    if (file.size <= MAX_PHOTO_BYTES) return file;
  }
  throw new DeviceError("unreadable");
}
