import { TextInput } from "react-native";

import { createFakePushService } from "../../dev/services/fakePushService";
import { createFakeBilling } from "./billing";

/** Pick a date with `fireEvent.changeText(screen.getByTestId("date-picker"), "2027-03-01")`. */
function FakeDatePicker({ value, label, onChange, onClose }) {
  function handleChangeText(isoDate) {
    onChange(isoDate);
    onClose();
  }

  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={label}
      value={value}
      onChangeText={handleChangeText}
    />
  );
}

function mockMethods(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [name, jest.fn(method)]),
  );
}

async function resolveEmpty() {}

/** Device services for Jest. Every method is a mock function with a working default. */
export function createFakeServices(overrides = {}) {
  let storedToken = null;

  return {
    billing: mockMethods(createFakeBilling()),
    checkout: mockMethods({ openCheckout: resolveEmpty }),
    clipboard: mockMethods({ copyText: resolveEmpty }),
    crashReporter: { recordError: jest.fn() },
    datePicker: { DatePicker: FakeDatePicker },
    files: mockMethods({ shareDownload: resolveEmpty, shareText: resolveEmpty }),
    location: mockMethods({
      getCurrentFix: async () => ({
        lat: 18.5204,
        lng: 73.8567,
        accuracyMeters: 10,
        isMocked: false,
        capturedAt: new Date().toISOString(),
      }),
      openSettings: resolveEmpty,
    }),
    openSettings: jest.fn(resolveEmpty),
    photos: mockMethods({
      pickPhoto: async () => "photo.jpg",
      createFormData: async () => new FormData(),
      deletePhoto: resolveEmpty,
      getLocalSource: async (photoPath) => ({ uri: `file:///photos/${photoPath}` }),
      getRemoteSource: async (url) => ({ uri: url }),
    }),
    push: mockMethods(createFakePushService()),
    speech: mockMethods({ speak: resolveEmpty, stop: resolveEmpty }),
    tokenStorage: mockMethods({
      getToken: async () => storedToken,
      async setToken(token) {
        storedToken = token;
      },
      async clearToken() {
        storedToken = null;
      },
    }),
    ...overrides,
  };
}
