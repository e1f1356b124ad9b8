import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Row from "./Row";

/** A label and its value. The value moves to a line of its own when both do not fit. */
export default function DetailRow({ label, value, total = false, color }) {
  return (
    <Row gap="md" wrap accessible>
      <AppText
        variant={total ? "cardTitle" : "body"}
        color={total ? "text" : "muted"}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={total ? "moneyLarge" : "bodyStrong"}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
