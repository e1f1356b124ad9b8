import * as Location from "expo-location";
import { Linking } from "react-native";

import { location } from "@/services/location";

jest.mock("expo-location");

const POSITION = {
  coords: { latitude: 18.52, longitude: 73.85, accuracy: 12 },
  timestamp: Date.parse("2027-03-01T03:30:00Z"),
};

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test("returns a fix in the shape of a check-in", async () => {
  expect(await location.getCurrentFix()).toEqual({
    lat: 18.52,
    lng: 73.85,
    accuracyMeters: 12,
    isMocked: false,
    capturedAt: "2027-03-01T03:30:00.000Z",
  });
});

test("flags a mocked position", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });

  expect(await location.getCurrentFix()).toMatchObject({ isMocked: true });
});

test("fails when location is off, although an old fix is cached", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await expect(location.getCurrentFix()).rejects.toMatchObject({ code: "disabled" });
});

test.each([
  [true, "denied"],
  [false, "blocked"],
])("a refusal with canAskAgain %s fails as %s", async (canAskAgain, code) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  await expect(location.getCurrentFix()).rejects.toMatchObject({ code });
});

test("times out after 15 seconds when the request never returns", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onError = jest.fn();
  location.getCurrentFix().catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});

test("opens Android's location switch when location is off", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();

  await location.openSettings("disabled");

  expect(sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
});
