import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform, TextInput } from "react-native";

import App from "@/App";

import { getDevApiUrl } from "./apiUrl";
import { applyBrowserFontScale } from "./browserFontScale";
import { createDevServices } from "./services";
import SignInTools from "./signIn/SignInTools";

if (Platform.OS === "web") {
  require("./browserFonts").loadBrowserFonts();
  applyBrowserFontScale(Number(localStorage.getItem("sahul.dev.fontScale") ?? 1));
  // The bottom sheet calls this method, which react-native-web has only under its older name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // A phone grows a multiline input with its text.
  const textContent = "textarea { field-sizing: content }";
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}

const apiUrl = getDevApiUrl();
// The browser tests and the screenshots hide the tools.
const hasSignInTools = !globalThis.localStorage?.getItem("sahul.dev.hideTools");
const services = createDevServices(apiUrl);

registerRootComponent(function DevApp() {
  return (
    <>
      <App apiUrl={apiUrl} services={services} />
      {hasSignInTools ? <SignInTools /> : null}
    </>
  );
});
