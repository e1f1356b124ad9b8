import { useDispatch } from "react-redux";

import useApiMutation from "@/hooks/useApiMutation";
import { userUpdated } from "@/redux/sessionSlice";

/** A `useApiMutation` whose response is the current user, which it stores before `onSuccess`. */
export default function useProfileMutation({ onSuccess, ...options }) {
  const dispatch = useDispatch();
  return useApiMutation({
    // The PIN code and the skill decide which jobs and workers are nearby.
    topics: ["me", "jobs", "workers", "seekers"],
    onSuccess(user, variables) {
      dispatch(userUpdated(user));
      return onSuccess?.(user, variables);
    },
    ...options,
  });
}
