import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photos } from "@/services/photos";

const mockSizesByUri = new Map();

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri);
    }
    create() {}
    move(destination) {
      mockSizesByUri.set(destination.uri, this.size);
      this.delete();
    }
    delete() {
      if (!mockSizesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: "file:///documents" } };
});

const resize = jest.fn();

/** The picker returns a photo of `width` by `height`, whose encodings have `sizes` in turn. */
function arrangePhoto({ width = 4000, height = 3000, sizes = [200_000] } = {}) {
  const result = { canceled: false, assets: [{ uri: "file:///cache/picked.jpg", width, height }] };
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  async function saveAsync() {
    const uri = `file:///cache/${sizes.length}.jpg`;
    mockSizesByUri.set(uri, sizes.shift());
    return { uri };
  }
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release() {},
    renderAsync: async () => ({ saveAsync, release() {} }),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockSizesByUri.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("compresses until the photo fits 300 KB, and keeps it outside the cache", async () => {
  arrangePhoto({ sizes: [900_000, 300_001, 300_000] });

  const photoPath = await photos.pickPhoto("camera");

  expect(mockSizesByUri.get(`file:///documents/photos/${photoPath}`)).toBe(300_000);
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])("limits the longer side of %j without enlarging it", async (dimensions, expectedCalls) => {
  arrangePhoto(dimensions);

  await photos.pickPhoto("gallery");

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test("returns null when the picker is cancelled", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto("gallery")).toBeNull();
});

test("a blocked camera fails, and the gallery still works", async () => {
  arrangePhoto();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  await expect(photos.pickPhoto("camera")).rejects.toMatchObject({ code: "blocked" });
  expect(await photos.pickPhoto("gallery")).toMatch(/\.jpg$/);
});

test("a refused storage permission on old Android fails as denied", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  await expect(photos.pickPhoto("camera")).rejects.toMatchObject({ code: "denied" });
});

test("a file that cannot be decoded fails as unreadable", async () => {
  arrangePhoto();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release() {},
    renderAsync: () => Promise.reject(new Error("Could not load the image")),
  });

  await expect(photos.pickPhoto("gallery")).rejects.toMatchObject({ code: "unreadable" });
});

test("uploads the stored file as the part named file", async () => {
  arrangePhoto();
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  const photoPath = await photos.pickPhoto("gallery");

  await photos.createFormData(photoPath);

  expect(append).toHaveBeenCalledWith("file", {
    uri: `file:///documents/photos/${photoPath}`,
    name: photoPath,
    type: "image/jpeg",
  });
});

test("a deleted photo is missing, and deleting it again is harmless", async () => {
  arrangePhoto();
  const photoPath = await photos.pickPhoto("gallery");

  await photos.deletePhoto(photoPath);
  await photos.deletePhoto(photoPath);

  await expect(photos.createFormData(photoPath)).rejects.toMatchObject({ code: "missing" });
});
