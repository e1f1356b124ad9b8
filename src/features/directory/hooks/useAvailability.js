import { useDispatch } from "react-redux";

import useApiMutation from "@/hooks/useApiMutation";
import useMe from "@/hooks/useMe";
import { userUpdated } from "@/redux/sessionSlice";

import directoryApi from "../api/directoryApi";

/** Returns `[available, setAvailable]`. A change shows at once and reverts if it is not saved. */
export default function useAvailability() {
  const dispatch = useDispatch();
  const { workerProfile } = useMe();
  const mutation = useApiMutation({
    mutationFn: directoryApi.setAvailability,
    topics: ["me"],
    onSuccess: (user) => dispatch(userUpdated(user)),
  });

  return [mutation.isPending ? mutation.variables : workerProfile.available, mutation.mutate];
}
