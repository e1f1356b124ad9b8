import { Platform } from "react-native";

import { createFakeBilling } from "../../test/fakes/billing";
import { createFakePushService } from "./fakePushService";

export function createDevServices() {
  // `require` defers evaluation: some native packages throw when a browser imports them.
  const platformServices =
    Platform.OS === "web"
      ? require("./browserServices").createBrowserServices()
      : require("@/services/deviceServices").createDeviceServices();
  const push = createFakePushService();
  // Lets a browser test or a debugger console deliver a push.
  globalThis.sahulDev = { push };

  return { ...platformServices, billing: createFakeBilling(), push };
}
