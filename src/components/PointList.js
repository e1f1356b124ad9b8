import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Card from "./Card";
import IconTile from "./IconTile";
import Row from "./Row";

/** A card of short statements, each with a picture. `points` is `[{ icon, tone, text }]`. */
export default function PointList({ points }) {
  return (
    <Card>
      {points.map(({ icon, tone, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} tone={tone} size={36} />
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
