import { Platform } from "react-native";

import { createFakeBilling } from "../../test/fakes/billing";
import { createFakePushService } from "./fakePushService";

export function createDevServices(apiUrl) {
  // `require` defers evaluation: some native packages throw when a browser imports them.
  const platformServices =
    Platform.OS === "web"
      ? require("./browserServices").createBrowserServices()
      : require("@/services/deviceServices").createDeviceServices();
  const push = createFakePushService();
  // Lets a browser test or a debugger console deliver a push.
  globalThis.sahulDev = { push };

  const checkout = {
    // The fake checkout's URL names localhost, which on a phone is the phone itself.
    openCheckout: (url) =>
      platformServices.checkout.openCheckout(`${apiUrl}${new URL(url).pathname}`),
  };

  return { ...platformServices, billing: createFakeBilling(), checkout, push };
}
