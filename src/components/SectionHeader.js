import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Row from "./Row";
import TextLink from "./TextLink";

export default function SectionHeader({ title, actionLabel, onAction, right, style }) {
  return (
    <Row gap="md" style={[styles.header, style]}>
      <AppText variant="cardTitle" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {actionLabel ? (
        <TextLink label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target; the negative margins give that height back to the layout.
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.sm, marginBottom: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: "50%", justifyContent: "flex-end" },
});
