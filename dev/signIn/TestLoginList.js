import { useMutation, useQuery } from "@tanstack/react-query";
import { ActivityIndicator, Modal, ScrollView, StyleSheet } from "react-native";

import { colors, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import ListGroup from "@/components/ListGroup";
import Notice from "@/components/Notice";
import PersonRow from "@/components/PersonRow";
import QueryView from "@/components/QueryView";
import { signedIn } from "@/redux/sessionSlice";
import store from "@/redux/store";

import { getTestLogins, signInAs } from "./devApi";

export default function TestLoginList({ onClose }) {
  const loginsQuery = useQuery({ queryKey: ["devLogins"], queryFn: getTestLogins });
  const signIn = useMutation({
    mutationFn: signInAs,
    onSuccess: (session) => store.dispatch(signedIn(session)),
  });

  return (
    <Modal onRequestClose={onClose} aria-label="Test logins">
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <AppText variant="title">Test logins</AppText>
        {signIn.error ? <Notice tone="red" message={signIn.error.message} /> : null}
        <QueryView query={loginsQuery}>
          {(logins) => (
            <ListGroup>
              {logins
                // Agents work in the web console.
                .filter(({ role }) => role !== "agent")
                .map(({ phone, name, description }) => (
                  <PersonRow
                    key={phone}
                    name={name}
                    subtitle={`${description}\n${phone}`}
                    disabled={signIn.isPending}
                    right={
                      signIn.isPending && signIn.variables === phone ? <ActivityIndicator /> : null
                    }
                    onPress={() => signIn.mutate(phone)}
                  />
                ))}
            </ListGroup>
          )}
        </QueryView>
        <Button variant="secondary" label="Close" onPress={onClose} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
  content: { gap: spacing.md, padding: spacing.gutter, paddingVertical: 2 * spacing.xl },
});
