import { AxiosError } from "axios";

import client from "@/api/client";

class Reply {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** A response with an explicit status, such as `reply(409, { code, message })`. */
export const reply = (status, data) => new Reply(status, data);

export function failWithNetworkError({ config }) {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

export function failWithTimeout({ config }) {
  throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED, config);
}

/**
 * Replaces the axios adapter. `routes` maps "METHOD /path" to a response body, a `reply`, or a
 * function of the request that returns either. Any other request gets a 404.
 */
export function mockApi(routes = {}) {
  const api = {
    routes: { "GET /health": {}, ...routes },
    requests: [],
    responseHeaders: {},
    /** Set to false to fail every request with a network error. */
    isReachable: true,
    getRequests: (route) => api.requests.filter((request) => request.route === route),
  };

  client.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params ?? {}, headers: config.headers, config };
    if (!api.isReachable) failWithNetworkError(request);
    api.requests.push(request);

    const handler =
      route in api.routes
        ? api.routes[route]
        : reply(404, { code: "not_found", message: `No mock for ${route}` });
    const result = typeof handler === "function" ? await handler(request) : handler;
    const { status, data } = result instanceof Reply ? result : reply(200, result);
    const response = { status, data, headers: api.responseHeaders, config };
    if (status < 400) return response;
    throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return api;
}
