import { useQueryClient } from "@tanstack/react-query";

import useApiMutation from "@/hooks/useApiMutation";
import DeviceError from "@/services/DeviceError";
import { useServices } from "@/services/ServicesContext";

import geoApi from "../api/geoApi";

/**
 * `mutate(position)` finds the PIN code nearest to `position`, by default the phone's.
 * `locationErrorCode` is the last DeviceError's code.
 */
export default function useNearestPinCode(onFound) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: async (position) =>
      geoApi.getNearestPinCode(position ?? (await location.getCurrentFix())),
    onSuccess(place) {
      queryClient.setQueryData(["pinCodes", place.pinCode], place);
      onFound(place.pinCode);
    },
    onError: (error) => error.cause instanceof DeviceError,
  });
  const cause = mutation.error?.cause;
  const locationErrorCode = cause instanceof DeviceError ? cause.code : null;

  return { ...mutation, locationErrorCode };
}
