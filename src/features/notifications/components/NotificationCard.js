import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "@/assets/theme";
import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconTile from "@/components/IconTile";
import Row from "@/components/Row";
import { formatTimestamp } from "@/utils/dates";

import { CATEGORY_APPEARANCES } from "../lib/categories";

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { category, title, body, createdAt, readAt } = notification;

  return (
    <Card onPress={onPress} style={[styles.card, !readAt && styles.unread]}>
      <Row gap="md" align="flex-start">
        <IconTile {...CATEGORY_APPEARANCES[category]} />
        <Column fill gap="xxs">
          <AppText variant="cardTitle">{title}</AppText>
          {body ? <AppText numberOfLines={4}>{body}</AppText> : null}
          <Row justify="space-between">
            <AppText variant="meta">{formatTimestamp(createdAt)}</AppText>
            {readAt ? null : <Badge label={t("common.new")} tone="orange" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.surface },
  unread: { borderColor: colors.primaryTab },
});
