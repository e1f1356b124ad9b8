import * as ImagePicker from "expo-image-picker";
import uuid from "react-native-uuid";

import compressPhoto from "@/services/compressPhoto";
import DeviceError from "@/services/DeviceError";

// Cache Storage holds blobs across reloads, as the document directory does on a phone.
const openPhotoCache = () => caches.open("sahul.dev.photos");
const getCacheKey = (photoPath) => `/photos/${photoPath}`;

async function readPhoto(photoPath) {
  const response = await (await openPhotoCache()).match(getCacheKey(photoPath));
  return response?.blob();
}

async function pickPhoto() {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync().catch((cause) => {
    throw new DeviceError("unreadable", { cause });
  });
  if (canceled) return null;

  const jpeg = await compressPhoto(assets[0], async (uri) => (await fetch(uri)).blob());
  const photoPath = `${uuid.v4()}.jpg`;
  await (await openPhotoCache()).put(getCacheKey(photoPath), new Response(jpeg));
  return photoPath;
}

async function createFormData(photoPath) {
  const jpeg = await readPhoto(photoPath);
  if (!jpeg) throw new DeviceError("missing");

  const formData = new FormData();
  formData.append("file", jpeg, photoPath);
  return formData;
}

async function deletePhoto(photoPath) {
  await (await openPhotoCache()).delete(getCacheKey(photoPath));
}

const toSource = (blob) => (blob ? { uri: URL.createObjectURL(blob) } : null);

/** An <img> cannot send a header, so the photo is fetched first. */
async function getRemoteSource(url, token) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(url, { headers }).catch(() => null);
  return response?.ok ? toSource(await response.blob()) : null;
}

export const browserPhotos = {
  pickPhoto,
  createFormData,
  deletePhoto,
  getLocalSource: async (photoPath) => toSource(await readPhoto(photoPath)),
  getRemoteSource,
};
