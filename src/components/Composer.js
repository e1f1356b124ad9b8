import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, spacing, typography } from "@/assets/theme";

import AppText from "./AppText";
import BaseInput from "./BaseInput";
import IconButton from "./IconButton";
import Row from "./Row";

const MAX_MESSAGE_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 132;
const LINE_HEIGHT = typography.input.lineHeight;

/** The message field of a conversation, for a Screen's `footer`. */
export default function Composer({ value, onChangeText, onSend, onAttach, isSending = false }) {
  const { t } = useTranslation();
  const isTooLong = value.trim().length > MAX_MESSAGE_LENGTH;

  return (
    <>
      {isTooLong ? (
        <AppText variant="metaStrong" color="danger" role="alert">
          {t("chat.tooLong", { limit: MAX_MESSAGE_LENGTH })}
        </AppText>
      ) : null}
      <Row align="flex-end">
        {onAttach ? (
          <IconButton icon="camera-outline" label={t("chat.addPhoto")} onPress={onAttach} />
        ) : null}
        <View style={styles.field}>
          <BaseInput
            aria-label={t("chat.message")}
            placeholder={t("chat.message")}
            value={value}
            onChangeText={onChangeText}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          iconSize={20}
          label={t("common.send")}
          variant="send"
          disabled={isSending || isTooLong || !value.trim()}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    borderRadius: radius.sheet,
    backgroundColor: colors.canvas,
  },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - LINE_HEIGHT) / 2,
    lineHeight: LINE_HEIGHT,
  },
});
