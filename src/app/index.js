import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "react-redux";

import { isMemberStage, START_PATH_BY_STAGE } from "@/navigation/routeAccess";
import { pendingLinkChanged, selectPendingLink, selectStage } from "@/redux/sessionSlice";

/** Opens the first screen for the session, then any link that was waiting for sign-in. */
export default function StartScreen() {
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const state = store.getState();
      const stage = selectStage(state);
      const needsLanguage = stage === "signedOut" && !state.preferences.language;
      router.replace(needsLanguage ? "/language" : START_PATH_BY_STAGE[stage]);

      const pendingLink = selectPendingLink(state);
      if (pendingLink && isMemberStage(stage)) {
        store.dispatch(pendingLinkChanged(null));
        router.navigate(pendingLink);
      }
    }, [store]),
  );

  return null;
}
