import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch } from "react-redux";

import useIsOnline from "@/hooks/useIsOnline";
import useMe from "@/hooks/useMe";
import usePreference from "@/hooks/usePreference";
import { userUpdated } from "@/redux/sessionSlice";

import profileApi from "../api/profileApi";

/** Keeps the stored user current, and the server's notification language equal to the app's. */
export default function useUserSync() {
  const dispatch = useDispatch();
  const me = useMe();
  const isOnline = useIsOnline();
  const [language] = usePreference("language");

  // The store holds the user; this query only makes the "me" topic refresh it.
  const { dataUpdatedAt } = useQuery({
    queryKey: ["me", "session", me?.id],
    async queryFn({ signal }) {
      const user = await profileApi.getMe();
      if (!signal.aborted) dispatch(userUpdated(user));
      return null;
    },
    enabled: Boolean(me),
  });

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
