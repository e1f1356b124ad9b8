import { useDispatch } from "react-redux";

import useApiMutation from "@/hooks/useApiMutation";
import { signedIn } from "@/redux/sessionSlice";

import authApi from "../api/authApi";

/** `mutate({ phone, code })` starts the session; the route guard then leaves the screen. */
export default function useVerifyOtp({ onError }) {
  const dispatch = useDispatch();
  return useApiMutation({
    mutationFn: authApi.verifyOtp,
    onSuccess: (session) => dispatch(signedIn(session)),
    onError,
  });
}
