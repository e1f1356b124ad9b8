import * as WebBrowser from "expo-web-browser";

export const checkout = {
  /** Resolves when the page closes on iOS, but as soon as it opens on Android. */
  async openCheckout(url) {
    await WebBrowser.openBrowserAsync(url);
  },
};
