import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sahul.sessionToken";
// A session belongs to one phone, so it stays out of backups that are restored on another.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
