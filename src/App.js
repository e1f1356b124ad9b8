import { ExpoRoot } from "expo-router";

import AppProviders from "./AppProviders";

const routes = require.context("./app");

/** The whole app. An entry point supplies the API's URL and the device `services`. */
export default function App({ apiUrl, services }) {
  return (
    <AppProviders apiUrl={apiUrl} services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
