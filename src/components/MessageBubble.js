import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";
import { formatTime } from "@/utils/dates";

import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

const STATUS_ICONS = {
  pending: "time-outline",
  sent: "checkmark",
  read: "checkmark-done",
  failed: "alert-circle",
};

/** `status` is a key of `STATUS_ICONS`, for own messages. `children` go above the text. */
export default function MessageBubble({ isOwn, text, time, status, author, children }) {
  const { t } = useTranslation();
  const metaColor = isOwn ? "white" : "muted";
  const isUnsent = status === "pending" || status === "failed";
  const statusLabel = status && t(`chat.status.${status}`);

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {author ? (
        <AppText variant="metaStrong" color={isOwn ? "white" : "primaryText"}>
          {author}
        </AppText>
      ) : null}
      {children}
      {text ? (
        <AppText variant="input" color={isOwn ? "white" : "text"} selectable>
          {text}
        </AppText>
      ) : null}
      <Row gap="xs" justify="flex-end">
        <AppText variant="caption" color={metaColor}>
          {isUnsent ? statusLabel : formatTime(time)}
        </AppText>
        {status ? (
          <View accessible role="img" aria-label={statusLabel} aria-hidden={isUnsent}>
            <Icon name={STATUS_ICONS[status]} size={16} color={metaColor} />
          </View>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "84%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  own: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.ownBubble,
  },
  other: {
    alignSelf: "flex-start",
    borderWidth: 1,
    borderColor: colors.divider,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
});
