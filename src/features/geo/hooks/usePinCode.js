import { useQuery } from "@tanstack/react-query";

import geoApi from "../api/geoApi";

export const PIN_CODE_LENGTH = 6;

/** Returns the query for a PIN code's locality and position; idle until `pinCode` is complete. */
export default function usePinCode(pinCode) {
  return useQuery({
    queryKey: ["pinCodes", pinCode],
    queryFn: () => geoApi.getPinCode(pinCode),
    enabled: pinCode?.length === PIN_CODE_LENGTH,
    staleTime: Infinity,
  });
}
