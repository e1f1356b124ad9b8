import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Row from "./Row";

const MAX_SHORT_VALUE_LENGTH = 20;

/** A label and its value. When both do not fit, a long value wraps and a short one moves down. */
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
        style={[styles.value, value.length > MAX_SHORT_VALUE_LENGTH && styles.longValue]}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
  longValue: { flexBasis: "55%" },
});
