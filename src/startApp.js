import client from "@/api/client";
import { startConnectivityMonitor } from "@/api/connectivity";
import { startQueryCache } from "@/api/queryCache";
import queryClient from "@/api/queryClient";
import systemApi from "@/api/systemApi";
import i18n from "@/i18n";
import { getDeviceLanguage } from "@/i18n/languages";
import { persistStore, restoreStore } from "@/redux/persistence";
import store, { watchStore } from "@/redux/store";

const selectLanguage = (state) => state.preferences.language;

/** Restores the stored state and starts the background monitors. Resolves to the stop function. */
export default async function startApp({ apiUrl, services }) {
  client.defaults.baseURL = apiUrl;
  await restoreStore(services.tokenStorage);
  await i18n.changeLanguage(selectLanguage(store.getState()) ?? getDeviceLanguage());

  const stopFunctions = [
    persistStore(services.tokenStorage),
    await startQueryCache(),
    startConnectivityMonitor(systemApi.getHealth),
    watchStore(selectLanguage, (language) => {
      i18n.changeLanguage(language);
      // Responses contain text that the server translated.
      queryClient.invalidateQueries();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
