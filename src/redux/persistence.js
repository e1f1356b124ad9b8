import AsyncStorage from "@react-native-async-storage/async-storage";

import { preferencesRestored } from "./preferencesSlice";
import { selectToken, selectUser, sessionRestored } from "./sessionSlice";
import store, { watchStore } from "./store";

export const USER_KEY = "user";
export const PREFERENCES_KEY = "preferences";

async function readJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

function writeJson(key, value) {
  return value ? AsyncStorage.setItem(key, JSON.stringify(value)) : AsyncStorage.removeItem(key);
}

/** Loads the session and the preferences into the store. */
export async function restoreStore(tokenStorage) {
  const [token, user, preferences] = await Promise.all([
    // The keystore cannot decrypt a token restored from another phone's backup.
    tokenStorage.getToken().catch(() => null),
    readJson(USER_KEY),
    readJson(PREFERENCES_KEY),
  ]);
  store.dispatch(preferencesRestored(preferences));
  // The iOS keychain outlives an uninstall, so a token without a user is not a session.
  store.dispatch(sessionRestored(token && user ? { token, user } : null));
}

/** Saves every later change of the session and the preferences. Returns the stop function. */
export function persistStore(tokenStorage) {
  const stopFunctions = [
    watchStore(selectToken, (token) =>
      token ? tokenStorage.setToken(token) : tokenStorage.clearToken(),
    ),
    watchStore(selectUser, (user) => writeJson(USER_KEY, user)),
    watchStore(
      (state) => state.preferences,
      (preferences) => writeJson(PREFERENCES_KEY, preferences),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
