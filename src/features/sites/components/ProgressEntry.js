import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Row from "@/components/Row";
import { formatDateTime } from "@/utils/dates";

const DOT_SIZE = 12;
const DOT_TOP = 21;

export default function ProgressEntry({ update, isLatest, isOldest }) {
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        {isOldest ? null : <View style={styles.line} />}
        <View style={[styles.dot, isLatest && styles.latestDot]} />
      </View>
      <Card gap="xs" accessible style={styles.card}>
        <Row wrap justify="space-between">
          <AppText variant="heading" color={isLatest ? "primaryText" : "text"}>
            {`${update.pct}%`}
          </AppText>
          <AppText variant="meta">{formatDateTime(update.createdAt)}</AppText>
        </Row>
        {update.note ? <AppText>{update.note}</AppText> : null}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { width: DOT_SIZE, alignItems: "center" },
  // It runs across the list's gap to the next entry's dot.
  line: {
    position: "absolute",
    top: DOT_TOP,
    bottom: -spacing.md - DOT_TOP,
    width: 2,
    backgroundColor: colors.border,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: DOT_TOP,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  latestDot: { backgroundColor: colors.primary },
  card: { flex: 1 },
});
