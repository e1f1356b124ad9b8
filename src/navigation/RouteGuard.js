import { useIsFocused } from "@react-navigation/native";
import { useUnstableGlobalHref } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { pendingLinkChanged, selectStage } from "@/redux/sessionSlice";

import { isMemberStage, isRouteAllowed, isRouteResumable } from "./routeAccess";

function StackReset({ navigation, shouldSaveLink }) {
  const dispatch = useDispatch();
  const href = useUnstableGlobalHref();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    // On a cold start this effect runs before the navigator's own, which must come first.
    const timer = setTimeout(() => {
      if (shouldSaveLink) dispatch(pendingLinkChanged(href));
      navigation.reset({ index: 0, routes: [{ name: "index" }] });
    });
    return () => clearTimeout(timer);
  }, [dispatch, href, isFocused, navigation, shouldSaveLink]);

  return null;
}

/** Renders a root stack screen if the session may see it, else restarts the stack at `index`. */
export default function RouteGuard({ route, navigation, children }) {
  const stage = useSelector(selectStage);
  // Distinguishes a link opened before sign-in from a screen that was open at sign-out.
  const [initialStage] = useState(stage);

  if (isRouteAllowed(route.name, stage)) return children;
  return (
    <StackReset
      navigation={navigation}
      shouldSaveLink={!isMemberStage(initialStage) && isRouteResumable(route.name)}
    />
  );
}
