import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import uuid from "react-native-uuid";

import compressPhoto from "./compressPhoto";
import DeviceError from "./DeviceError";
import { assertGranted } from "./permissions";

// The system may empty the cache directory while a photo is still queued.
const getPhotoDirectory = () => new Directory(Paths.document, "photos");

// `photoPath` is relative because iOS moves the app's directories on every update.
const getPhotoFile = (photoPath) => new File(getPhotoDirectory(), photoPath);

async function launchPicker(source) {
  // The system's photo picker needs no permission.
  if (source === "camera") assertGranted(await ImagePicker.requestCameraPermissionsAsync());
  try {
    return await (source === "camera"
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync());
  } catch (cause) {
    // Up to Android 9 the camera asks for the storage permission by itself.
    const isDenied = cause.code === "ERR_USER_REJECTED_PERMISSIONS";
    throw new DeviceError(isDenied ? "denied" : "unreadable", { cause });
  }
}

/** @param {"camera" | "gallery"} source */
async function pickPhoto(source) {
  const { canceled, assets } = await launchPicker(source);
  if (canceled) return null;

  const jpeg = await compressPhoto(assets[0], (uri) => new File(uri));
  const photoPath = `${uuid.v4()}.jpg`;
  getPhotoDirectory().create({ idempotent: true });
  jpeg.move(getPhotoFile(photoPath));
  return photoPath;
}

async function createFormData(photoPath) {
  const file = getPhotoFile(photoPath);
  // React Native reports a missing file as a network error, which the queue would retry forever.
  if (!file.exists) throw new DeviceError("missing");

  const formData = new FormData();
  formData.append("file", { uri: file.uri, name: photoPath, type: "image/jpeg" });
  return formData;
}

async function deletePhoto(photoPath) {
  const file = getPhotoFile(photoPath);
  if (file.exists) file.delete();
}

export const photos = {
  pickPhoto,
  createFormData,
  deletePhoto,
  getLocalSource: async (photoPath) => ({ uri: getPhotoFile(photoPath).uri }),
  getRemoteSource: async (url, token) => ({
    uri: url,
    headers: { Authorization: `Bearer ${token}` },
  }),
};
