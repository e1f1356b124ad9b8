import { QueryClientProvider } from "@tanstack/react-query";
import Constants from "expo-constants";
import { useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import client from "@/api/client";
import queryClient from "@/api/queryClient";
import { spacing } from "@/assets/theme";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { selectUserId } from "@/redux/sessionSlice";
import store from "@/redux/store";

import { readOtp } from "./devApi";
import TestLoginList from "./TestLoginList";

/** Returns the code of the last OTP request that the app made, as the SMS would show it. */
function useLastOtp() {
  const [code, setCode] = useState(null);

  useEffect(() => {
    const interceptorId = client.interceptors.response.use((response) => {
      const { url, data } = response.config;
      if (url === "/auth/otp/request") readOtp(JSON.parse(data).phone).then(setCode);
      return response;
    });
    return () => client.interceptors.response.eject(interceptorId);
  }, []);

  return code;
}

function SignedOutTools() {
  const code = useLastOtp();
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      {code ? (
        <Notice tone="violet" icon="chatbox" title={`Dev SMS: ${code}`} style={styles.sms} />
      ) : null}
      <Button
        variant="secondary"
        size="small"
        icon="flask"
        label="Test logins"
        style={styles.button}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen ? <TestLoginList onClose={() => setIsListOpen(false)} /> : null}
    </>
  );
}

/** Floats over the sign-in screens: a test login picker and the OTP code that was just sent. */
export default function SignInTools() {
  const userId = useSyncExternalStore(store.subscribe, () => selectUserId(store.getState()));
  if (userId) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SignedOutTools />
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  // At the top, where the keyboard does not cover it.
  sms: {
    position: "absolute",
    top: Constants.statusBarHeight + spacing.sm,
    right: spacing.sm,
    width: 180,
    pointerEvents: "none",
  },
  button: { position: "absolute", right: spacing.gutter, bottom: 120 },
});
