import AsyncStorage from "@react-native-async-storage/async-storage";

import queryClient from "@/api/queryClient";
import { PREFERENCES_KEY, USER_KEY } from "@/redux/persistence";
import startApp from "@/startApp";

import { createFakeServices } from "../fakes/services";
import { mockApi } from "./mockApi";

let stopApp;

afterEach(() => stopApp?.());

/** Stores `user`'s session and `language`, as an earlier run of the app would have. */
export async function storeSession({ user, language, services }) {
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify({ language }));
  if (!user) return;
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await services.tokenStorage.setToken(`token-${user.id}`);
}

/** Cold-starts the app's data layer without any screen, under fake timers. */
export default async function startSession({ user, routes, language = "en" }) {
  jest.useFakeTimers();
  stopApp?.();
  queryClient.clear();
  const services = createFakeServices();
  const api = mockApi(routes);
  await storeSession({ user, language, services });
  stopApp = await startApp({ apiUrl: "http://api.test", services });
  return { api, services };
}
