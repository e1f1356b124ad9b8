import { useSelector } from "react-redux";

import { selectStage, selectToken, selectUserId } from "@/redux/sessionSlice";

/** Returns `{ token, userId, stage }`; `stage` is "signedOut", "noRole" or the user's role. */
export default function useSession() {
  return {
    token: useSelector(selectToken),
    userId: useSelector(selectUserId),
    stage: useSelector(selectStage),
  };
}
