import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

const STACK_FRAME = /^\s+at .*(:\d+:\d+|\(native)\)?$/;
const DISABLED_REPORTER = { recordError() {} };

/** Keeps the type and the stack frames. No filter can find a name in a message, so it is dropped. */
export function scrubError(error) {
  const isError = error instanceof Error;
  const scrubbed = new Error(isError ? error.name : "NonErrorThrown");
  const stack = isError ? (error.stack ?? "").replace(`: ${error.message}`, "") : "";
  const frames = stack.split("\n").filter((line) => STACK_FRAME.test(line));
  scrubbed.stack = [scrubbed.message, ...frames].join("\n");
  return scrubbed;
}

export function createCrashReporter() {
  // A build without Google's service files has no Firebase app, and Crashlytics would throw.
  if (getApps().length === 0) return DISABLED_REPORTER;

  const crashlytics = getCrashlytics();
  // Debug builds upload nothing, and their developers need the messages.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  // getCrashlytics() installs a global handler that uploads the message as it is.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(scrubError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, scrubError(error)) };
}
