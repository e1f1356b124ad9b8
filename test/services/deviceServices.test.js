import * as SecureStore from "expo-secure-store";

import { createDeviceServices } from "@/services/deviceServices";

import { createFakeServices } from "../fakes/services";

jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("@react-native-firebase/app", () => ({ getApps: () => [] }));
jest.mock("@react-native-firebase/crashlytics", () => ({}));
jest.mock("expo-file-system", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-secure-store");
jest.mock("react-native-blob-util", () => ({}));
jest.mock("react-native-share", () => ({}));

function listMethods({ billing, ...services }) {
  return Object.entries(services)
    .flatMap(([name, service]) => [name, ...Object.keys(service).map((key) => `${name}.${key}`)])
    .filter((method) => !/^openSettings\.|^push\.emit/.test(method))
    .sort();
}

test("has the methods that screen tests rely on in the fakes", () => {
  expect(listMethods(createDeviceServices())).toEqual(listMethods(createFakeServices()));
});

test("has no billing", () => {
  expect(createDeviceServices().billing).toBeNull();
});

test("keeps the session token in the secure store until it is cleared", async () => {
  const items = new Map();
  SecureStore.setItemAsync.mockImplementation(async (key, value) => items.set(key, value));
  SecureStore.getItemAsync.mockImplementation(async (key) => items.get(key) ?? null);
  SecureStore.deleteItemAsync.mockImplementation(async (key) => items.delete(key));
  const { tokenStorage } = createDeviceServices();

  await tokenStorage.setToken("token");
  expect(await tokenStorage.getToken()).toBe("token");
  await tokenStorage.clearToken();
  expect(await tokenStorage.getToken()).toBeNull();
});
