import axios from "axios";

import i18n from "@/i18n";
import { selectToken, signedOut } from "@/redux/sessionSlice";
import store from "@/redux/store";
import { synchronizeClock } from "@/utils/serverClock";

import ApiError from "./ApiError";
import { checkReachability } from "./connectivity";

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Resolves to the axios response and rejects with an `ApiError`. `startApp` sets `baseURL`. */
const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `id=1&id=2`.
  paramsSerializer: { indexes: null },
});

/** Returns the headers that identify the user, also for images and downloads outside axios. */
export function getRequestHeaders() {
  const token = selectToken(store.getState());
  return { "Accept-Language": i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Returns the absolute URL of an API `path`. */
export function getApiUrl(path) {
  return client.getUri({ url: path });
}

client.interceptors.request.use(
  (config) => {
    config.headers.set(getRequestHeaders());
    return config;
  },
  null,
  // Read the token at the call, not a tick later, when the user may have changed.
  { synchronous: true },
);

client.interceptors.response.use((response) => {
  synchronizeClock(response.headers.date);
  return response;
});

client.interceptors.response.use(undefined, (error) => {
  if (axios.isCancel(error)) throw error;
  const apiError = ApiError.from(error);
  // A late 401 for an earlier session's token must not end the current session.
  const { Authorization: currentAuthorization } = getRequestHeaders();
  if (
    apiError.status === 401 &&
    currentAuthorization &&
    error.config.headers.get("Authorization") === currentAuthorization
  ) {
    store.dispatch(signedOut());
  }
  if (apiError.isNetworkError || GATEWAY_STATUSES.includes(apiError.status)) checkReachability();
  throw apiError;
});

export default client;
