import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "@/App";

import { getDevApiUrl } from "./apiUrl";
import { createDevServices } from "./services";

if (Platform.OS === "web") require("./browserFonts").loadBrowserFonts();

const apiUrl = getDevApiUrl();
const services = createDevServices();

registerRootComponent(function DevApp() {
  return <App apiUrl={apiUrl} services={services} />;
});
