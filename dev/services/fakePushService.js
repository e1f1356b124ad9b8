import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import uuid from "react-native-uuid";

// Holds a token once permission is granted.
const TOKEN_KEY = "sahul.dev.pushToken";

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** A PushService whose pushes are delivered by calling `emitReceive` or `emitOpen`. */
export function createFakePushService() {
  const receiveListeners = new Set();
  const openListeners = new Set();
  const getToken = () => AsyncStorage.getItem(TOKEN_KEY);

  return {
    getPermission: async () => ((await getToken()) ? "granted" : "undetermined"),
    async requestPermission() {
      if (!(await getToken())) await AsyncStorage.setItem(TOKEN_KEY, `fake-push-${uuid.v4()}`);
      return "granted";
    },
    async configureChannels() {},
    async register() {
      const token = await getToken();
      return token && { token, platform: Platform.OS === "ios" ? "ios" : "android" };
    },
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen: (listener) => addListener(openListeners, listener),
    emitReceive: (push) => receiveListeners.forEach((listener) => listener(push)),
    emitOpen: (push) => openListeners.forEach((listener) => listener(push)),
  };
}
