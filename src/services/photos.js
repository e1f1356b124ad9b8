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
  if (source === "camera") {
    assertGranted(await ImagePicker.requestCameraPermissionsAsync());
    return ImagePicker.launchCameraAsync();
  }
  // The system's photo picker needs no permission.
  return ImagePicker.launchImageLibraryAsync();
}

/** @param {"camera" | "gallery"} source */
async function pickPhoto(source) {
  const { canceled, assets } = await launchPicker(source);
  if (canceled) return null;

  const jpeg = await compressPhoto(assets[0], (uri) => new File(uri));
  const photoPath = `${uuid.v4()}.jpg`;
  getPhotoDirectory().create({ idempotent: true });
  jpeg.move(getPhotoFile(photoPath));
  // The picker's full-size copy may show an ID card.
  new File(assets[0].uri).delete();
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
