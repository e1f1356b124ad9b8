import { StyleSheet } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

export default function MetaItem({ icon, label, color = "muted", iconColor = color }) {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="meta" color={color} style={styles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
