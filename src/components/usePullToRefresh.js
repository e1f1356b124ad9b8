import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "@/assets/theme";
import useIsOnline from "@/hooks/useIsOnline";

/** Returns a `refreshControl` whose spinner shows for the user's pull only, not for background refetches. */
export default function usePullToRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  // An offline refetch is paused and settles only after the reconnect.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
