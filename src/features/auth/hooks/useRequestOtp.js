import useApiMutation from "@/hooks/useApiMutation";

import authApi from "../api/authApi";

/** `mutate(phone)` sends a code by SMS. `options` go to `useApiMutation`. */
export default function useRequestOtp(options) {
  return useApiMutation({ mutationFn: authApi.requestOtp, ...options });
}
