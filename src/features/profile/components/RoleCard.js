import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Icon from "@/components/Icon";
import IconTile from "@/components/IconTile";
import Row from "@/components/Row";

/** `tile` holds the IconTile's props. */
export default function RoleCard({ tile, title, description, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile size={80} {...tile} />
      <Row>
        <Column fill gap="xxs">
          <AppText variant="title">{title}</AppText>
          <AppText color="muted">{description}</AppText>
        </Column>
        <Icon name="arrow-forward-circle" size={40} color="primary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
