import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";

import useMessagePhotoSource from "../hooks/useMessagePhotoSource";

export default function MessagePhoto({ localPath, remotePath, onOpen }) {
  const { t } = useTranslation();
  const source = useMessagePhotoSource(localPath, remotePath);
  const [failedSource, setFailedSource] = useState(null);

  if (source && source === failedSource) {
    return (
      <Touchable onPress={() => setFailedSource(null)} style={styles.frame}>
        <Icon name="refresh" size={32} color="muted" />
        <AppText variant="label">{t("common.retry")}</AppText>
      </Touchable>
    );
  }
  return (
    <Touchable aria-label={t("chat.photo")} onPress={() => onOpen(source)} style={styles.frame}>
      <Icon name="image" size={32} color="placeholder" />
      <Image
        source={source}
        contentFit="cover"
        accessibilityLabel={t("chat.photo")}
        onError={() => setFailedSource(source)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 220,
    height: 190,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radius.field,
    overflow: "hidden",
    backgroundColor: colors.skeleton,
  },
});
