import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";

jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
// Icons would load their font asynchronously, outside act().
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
// Only Metro implements `require.context`.
jest.mock("@/i18n/stringFiles", () => require("./stringFiles"));

require("@/i18n");

beforeEach(() => AsyncStorage.clear());
