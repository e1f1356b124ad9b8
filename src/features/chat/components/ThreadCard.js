import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import Avatar from "@/components/Avatar";
import Card from "@/components/Card";
import Column from "@/components/Column";
import CountBadge from "@/components/CountBadge";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import { formatTimestamp } from "@/utils/dates";

import describeWork from "../lib/describeWork";

export default function ThreadCard({ thread, onPress }) {
  const { t } = useTranslation();
  const { peer, lastMessage, unreadCount } = thread;
  const { body, photoPath, senderId, sentAt, readAt } = lastMessage;
  const isUnread = unreadCount > 0;
  const preview = body || (photoPath ? t("chat.photo") : t("chat.erased"));
  const work = describeWork(thread, t);
  const time = formatTimestamp(sentAt);
  const nameLabel = isUnread
    ? t("common.labelWithNew", { label: peer.name, total: unreadCount })
    : peer.name;

  return (
    <Card onPress={onPress} aria-label={[nameLabel, work, preview, time].join(", ")}>
      <Row gap="md">
        <Avatar name={peer.name} size={48} />
        <Column fill>
          <Row wrap justify="space-between">
            <AppText variant="cardTitle">{peer.name}</AppText>
            <AppText variant="caption" color={isUnread ? "primaryText" : "muted"}>
              {time}
            </AppText>
          </Row>
          <AppText variant="meta">{work}</AppText>
          <Row gap="xs">
            {senderId === peer.id ? null : (
              <Icon
                name={readAt ? "checkmark-done" : "checkmark"}
                size={16}
                color={readAt ? "ownBubble" : "muted"}
              />
            )}
            {photoPath ? <Icon name="camera" size={16} color="muted" /> : null}
            <AppText
              variant={isUnread ? "bodyStrong" : "body"}
              numberOfLines={1}
              style={styles.fill}
            >
              {preview}
            </AppText>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
