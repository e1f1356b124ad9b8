import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import useIsOnline from "@/hooks/useIsOnline";
import useMe from "@/hooks/useMe";
import usePreference from "@/hooks/usePreference";
import { userUpdated } from "@/redux/sessionSlice";
import store from "@/redux/store";

import profileApi from "../api/profileApi";

/** The store holds the user; this query only makes the "me" topic refresh it. */
export function getUserSyncOptions(userId, fetchUser = profileApi.getMe) {
  return {
    queryKey: ["me", "session", userId],
    async queryFn({ signal }) {
      const user = await fetchUser();
      if (!signal.aborted) store.dispatch(userUpdated(user));
      return null;
    },
  };
}

/** Keeps the stored user current, and the server's notification language equal to the app's. */
export default function useUserSync() {
  const dispatch = useDispatch();
  const me = useMe();
  const isOnline = useIsOnline();
  const [language] = usePreference("language");

  const { dataUpdatedAt } = useQuery({ ...getUserSyncOptions(me?.id), enabled: Boolean(me) });

  const needsLanguageUpdate = Boolean(me && language && me.language !== language);
  useEffect(() => {
    if (!needsLanguageUpdate || !isOnline) return;
    profileApi.updateMe({ language }).then(
      (user) => dispatch(userUpdated(user)),
      // The next refresh of the user changes `dataUpdatedAt`, which tries again.
      () => undefined,
    );
  }, [dataUpdatedAt, dispatch, isOnline, language, needsLanguageUpdate]);
}
