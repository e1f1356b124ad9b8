import { useSelector } from "react-redux";

import { selectUser } from "@/redux/sessionSlice";

/**
 * Returns the signed-in user as GET /me gives it, also offline; null while signed out.
 * Invalidating the "me" topic refreshes it.
 */
export default function useMe() {
  return useSelector(selectUser);
}
