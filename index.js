import { registerRootComponent } from "expo";

import App from "@/App";
import { createDeviceServices } from "@/services/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the API's URL when the app is bundled.");
}
const services = createDeviceServices();

registerRootComponent(function ProductionApp() {
  return <App apiUrl={apiUrl} services={services} />;
});
