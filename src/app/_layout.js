import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { colors } from "@/assets/theme";
import UiProvider from "@/components/UiProvider";
import { useHomePrefetch } from "@/features/home";
import { useUserSync } from "@/features/profile";
import { SyncBanner, useQueueReplay } from "@/features/queue";
import useSession from "@/hooks/useSession";
import { isMemberStage } from "@/navigation/routeAccess";
import RouteGuard from "@/navigation/RouteGuard";
import queueHandlers from "@/queueHandlers";
import SessionEffects from "@/SessionEffects";

// Back from a deep link goes to `index`, which redirects to the user's home.
export const unstable_settings = { anchor: "index" };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { userId, stage } = useSession();
  useHomePrefetch();
  useUserSync();
  useQueueReplay(queueHandlers);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <UiProvider banner={<SyncBanner />}>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: styles.root }}
          screenLayout={(props) => <RouteGuard {...props} />}
        />
        {isMemberStage(stage) && <SessionEffects key={userId} />}
      </UiProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.canvas },
});
