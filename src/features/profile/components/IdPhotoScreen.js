import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/assets/theme";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import ListenButton from "@/components/ListenButton";
import Notice from "@/components/Notice";
import PointList from "@/components/PointList";
import Screen from "@/components/Screen";
import useMe from "@/hooks/useMe";
import { useServices } from "@/services/ServicesContext";
import usePhotoSource from "@/services/usePhotoSource";

import useIdPhoto from "../hooks/useIdPhoto";
import { getIdStatus } from "../lib/idStatus";
import IdCardIllustration from "./IdCardIllustration";
import IdStatusNotice from "./IdStatusNotice";

/** Takes and sends a worker's ID photo, during sign-up (`onSkip` given) or later. */
export default function IdPhotoScreen({ onSent, onSkip, ...screenProps }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { workerProfile } = useMe();
  const { photoPath, pickErrorCode, pickPhoto, isSending, sendPhoto } = useIdPhoto(onSent);
  const photoSource = usePhotoSource({ photoPath });
  const status = getIdStatus(workerProfile);
  const needsPhoto = status === "missing" || status === "rejected";

  const footer = (
    <>
      {photoPath ? (
        <Button
          label={t("profile.idPhoto.send")}
          icon="send"
          loading={isSending}
          onPress={sendPhoto}
        />
      ) : null}
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          icon="images"
          label={t("profile.idPhoto.gallery")}
          disabled={isSending}
          onPress={() => pickPhoto("gallery")}
        />
        <Button
          flex={1}
          variant={needsPhoto && !photoPath ? "primary" : "secondary"}
          icon="camera"
          label={t("profile.idPhoto.camera")}
          disabled={isSending}
          onPress={() => pickPhoto("camera")}
        />
      </ButtonRow>
    </>
  );
  const instructions = [
    { icon: "id-card", tone: "orange", text: t("profile.idPhoto.documents") },
    { icon: "sunny", tone: "amber", text: t("profile.idPhoto.clear") },
    { icon: "lock-closed", tone: "green", text: t("profile.idPhoto.private") },
  ];

  return (
    <Screen
      title={t("profile.idPhoto.title")}
      right={<ListenButton compact text={instructions.map(({ text }) => text).join(" ")} />}
      footer={footer}
      {...screenProps}
    >
      {status === "missing" ? (
        <AppText>{t("profile.idStatusMessage.missing")}</AppText>
      ) : (
        <IdStatusNotice workerProfile={workerProfile} />
      )}
      {pickErrorCode ? (
        <Notice
          tone="red"
          message={t(`profile.photoError.${pickErrorCode}`)}
          actionLabel={pickErrorCode === "blocked" ? t("common.openSettings") : undefined}
          onAction={openSettings}
        />
      ) : null}
      {status === "verified" && photoPath ? (
        <Notice tone="amber" message={t("profile.idPhoto.changeWarning")} />
      ) : null}
      <View style={styles.frame}>
        {photoSource ? (
          <Image
            source={photoSource}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t("profile.idPhoto.title")}
            style={styles.photo}
          />
        ) : (
          <IdCardIllustration />
        )}
      </View>
      <PointList points={instructions} />
      {onSkip ? (
        <Button variant="ghost" label={t("profile.idPhoto.later")} onPress={onSkip} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 280 / 176,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTile,
    overflow: "hidden",
  },
  photo: { flex: 1 },
});
