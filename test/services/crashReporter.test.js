import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import fc from "fast-check";

import { createCrashReporter, scrubError } from "@/services/crashReporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const HERMES_FRAME = "    at JobCard (address at index.android.bundle:1:48211)";
const SCRUBBED = { message: "TypeError", stack: `TypeError\n${HERMES_FRAME}` };
const originalHandler = ErrorUtils.getGlobalHandler();
const crashlyticsHandler = jest.fn();

function createError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${HERMES_FRAME}`;
  return error;
}

const getReport = ({ message, stack }) => ({ message, stack });

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{ name: "[DEFAULT]" }]);
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled: true };
  });
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test("keeps only the type and the frames, whatever the message", () => {
  const line = fc.oneof(fc.string(), fc.constant("    at Ramesh (9876543210:1:2)"));

  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(getReport(scrubError(createError(lines.join("\n"))))).toEqual(SCRUBBED);
    }),
    { seed: 1 },
  );
});

test("keeps nothing of a thrown value that is not an error", () => {
  expect(scrubError("9876543210").stack).toBe("NonErrorThrown");
});

test("scrubs an error from the error boundary", () => {
  createCrashReporter().recordError(createError("No user 9876543210"));

  expect(getReport(recordError.mock.lastCall[1])).toEqual(SCRUBBED);
});

test("scrubs an uncaught error before Crashlytics' own handler gets it", () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(createError("No user 9876543210"), true);

  expect(getReport(crashlyticsHandler.mock.lastCall[0])).toEqual(SCRUBBED);
});

test("does not touch Crashlytics in a build without Firebase", () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(createError("Failed"));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
