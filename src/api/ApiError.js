import i18n from "@/i18n";

/** The one error type of every request. `message` is translated and fit to show to the user. */
export default class ApiError extends Error {
  constructor({ code, message, fields = {}, status = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    /** Messages by request field name. */
    this.fields = fields;
    /** The HTTP status, or null when no response arrived. */
    this.status = status;
    this.isTimeout = code === "timeout";
    this.isNetworkError = code === "network_error" || code === "offline" || this.isTimeout;
    this.isRetryable = this.isNetworkError || status === 408 || status === 429 || status >= 500;
  }

  static createOffline() {
    return new ApiError({ code: "offline", message: i18n.t("common.offline.blocked") });
  }

  static createTimeout() {
    return new ApiError({ code: "timeout", message: i18n.t("offline.timeout") });
  }

  static createNetworkError() {
    return new ApiError({ code: "network_error", message: i18n.t("offline.unreachable") });
  }

  /** Converts any thrown value, so that no technical message reaches the screen. */
  static from(error) {
    if (error instanceof ApiError) return error;
    if (error?.isAxiosError && !error.response) {
      const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
      return isTimeout ? ApiError.createTimeout() : ApiError.createNetworkError();
    }
    // A proxy's error page has a status but not the API's JSON body.
    const { status, data } = error?.response ?? {};
    const apiError = new ApiError({
      code: data?.code ?? "unexpected_error",
      message: data?.code ? data.message : i18n.t("common.error.message"),
      fields: data?.fields ?? {},
      status,
    });
    apiError.cause = error;
    return apiError;
  }
}
