import { onlineManager, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import ApiError from "@/api/ApiError";
import { invalidateTopics } from "@/api/queryClient";
import { showToast } from "@/components/toast";

/** Shows `fields` under the inputs of `form`. Returns whether every message found an input. */
function setFieldErrors(form, fields) {
  const entries = Object.entries(fields);
  const formEntries = entries.filter(([name]) => name in form.getValues());
  formEntries.forEach(([name, message], index) =>
    form.setError(name, { type: "server", message }, { shouldFocus: index === 0 }),
  );
  return formEntries.length > 0 && formEntries.length === entries.length;
}

/**
 * A write that needs the network. Returns the `useMutation` result; its `mutate` ignores calls
 * while one is in flight.
 *
 * @param {object} options
 * @param {(variables: any) => Promise<any>} options.mutationFn
 * @param {string[]} [options.topics] Query key roots to refetch afterwards.
 * @param {import("react-hook-form").UseFormReturn} [options.form] Receives the server's field errors.
 * @param {string} [options.successMessage] Shown as a toast.
 * @param {(data: any, variables: any) => unknown} [options.onSuccess]
 * @param {(error: ApiError, variables: any) => boolean | void} [options.onError] Returns true when
 *   it has shown the error itself, which suppresses the toast.
 */
export default function useApiMutation({
  mutationFn,
  topics = [],
  form,
  successMessage,
  onSuccess,
  onError,
}) {
  const { t } = useTranslation();
  // `isPending` changes only on the next render, too late for a double tap.
  const isInFlight = useRef(false);
  const lastCallbacks = useRef(undefined);

  const mutation = useMutation({
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) throw ApiError.createOffline();
      try {
        return await mutationFn(variables);
      } catch (error) {
        throw ApiError.from(error);
      }
    },
    onSuccess(data, variables) {
      invalidateTopics(topics);
      if (successMessage) showToast(successMessage, { type: "success" });
      return onSuccess?.(data, variables);
    },
    onError(thrown, variables) {
      // An exception in `onSuccess` arrives here too.
      const error = ApiError.from(thrown);
      // A conflict means the screen is stale, and a write with no response may have been stored.
      if (error.status === 409 || error.isNetworkError) invalidateTopics(topics);
      if (onError?.(error, variables) === true) return;
      if (form && setFieldErrors(form, error.fields)) return;

      const canRetry = error.isRetryable && error.code !== "offline" && error.status !== 429;
      const retry = () => mutate(variables, lastCallbacks.current);
      const fieldMessage = Object.values(error.fields).at(-1);
      showToast(fieldMessage ?? error.message, {
        type: "error",
        action: canRetry ? { label: t("common.retry"), onPress: retry } : undefined,
      });
    },
    onSettled() {
      isInFlight.current = false;
    },
  });

  function mutate(variables, callbacks) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    lastCallbacks.current = callbacks;
    mutation.mutate(variables, callbacks);
  }

  return { ...mutation, mutate };
}
