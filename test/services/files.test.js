import ReactNativeBlobUtil from "react-native-blob-util";
import Share from "react-native-share";

import { files } from "@/services/files";

jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-blob-util", () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: "/cache" } },
}));

const RECEIPT = {
  url: "https://api.sahul.example/receipt.pdf",
  headers: { Authorization: "Bearer token" },
  fileName: "receipt.pdf",
  mimeType: "application/pdf",
};
const fetchFile = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  ReactNativeBlobUtil.config.mockReturnValue({ fetch: fetchFile });
  fetchFile.mockResolvedValue({ info: () => ({ status: 200 }) });
});

test("downloads with the session's headers and shares the file", async () => {
  await files.shareDownload(RECEIPT);

  expect(fetchFile).toHaveBeenCalledWith("GET", RECEIPT.url, RECEIPT.headers);
  expect(Share.open).toHaveBeenCalledWith({
    url: "file:///cache/receipt.pdf",
    type: "application/pdf",
    failOnCancel: false,
  });
});

test("a site's name in the file name adds no directory", async () => {
  await files.shareDownload({ ...RECEIPT, fileName: "साइट #2 A/B.xlsx" });

  expect(ReactNativeBlobUtil.config.mock.lastCall[0].path).toBe("/cache/साइट-2-A-B.xlsx");
});

test("reports the server's refusal instead of sharing it as a file", async () => {
  fetchFile.mockResolvedValue({
    info: () => ({ status: 404 }),
    json: async () => ({ message: "Not found" }),
  });

  await expect(files.shareDownload(RECEIPT)).rejects.toMatchObject({
    code: "refused",
    status: 404,
    serverMessage: "Not found",
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test("reports a network failure", async () => {
  fetchFile.mockRejectedValue(new Error("timeout"));

  await expect(files.shareDownload(RECEIPT)).rejects.toMatchObject({ code: "network" });
});
