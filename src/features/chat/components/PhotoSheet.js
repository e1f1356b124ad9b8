import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radius } from "@/assets/theme";
import ActionTile from "@/components/ActionTile";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import TileGrid from "@/components/TileGrid";
import { useServices } from "@/services/ServicesContext";
import usePhotoSource from "@/services/usePhotoSource";

import usePhotoDraft from "../hooks/usePhotoDraft";

/** Picks a photo and shows it before it is sent, since a sent photo cannot be taken back. */
export default function PhotoSheet({ onSend, onClose }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { photoPath, errorCode, pickPhoto, discardPhoto } = usePhotoDraft();
  const source = usePhotoSource({ photoPath });
  const [isSending, setIsSending] = useState(false);

  async function sendPhoto() {
    setIsSending(true);
    if (await onSend(photoPath)) onClose();
    setIsSending(false);
  }

  function discardAndClose() {
    if (!isSending) discardPhoto();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t("chat.addPhoto")}
      onClose={discardAndClose}
      footer={
        photoPath ? (
          <Button label={t("common.send")} icon="send" loading={isSending} onPress={sendPhoto} />
        ) : null
      }
    >
      {errorCode ? (
        <Notice
          tone="red"
          message={t(`profile.photoError.${errorCode}`)}
          actionLabel={errorCode === "blocked" ? t("common.openSettings") : undefined}
          onAction={openSettings}
        />
      ) : null}
      {photoPath ? (
        <Image
          source={source}
          contentFit="contain"
          accessibilityLabel={t("chat.photo")}
          style={styles.preview}
        />
      ) : (
        <TileGrid columns={2}>
          <ActionTile
            icon="camera"
            tone="orange"
            label={t("profile.idPhoto.camera")}
            onPress={() => pickPhoto("camera")}
          />
          <ActionTile
            icon="images"
            tone="blue"
            label={t("profile.idPhoto.gallery")}
            onPress={() => pickPhoto("gallery")}
          />
        </TileGrid>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 280, borderRadius: radius.card, backgroundColor: colors.canvas },
});
