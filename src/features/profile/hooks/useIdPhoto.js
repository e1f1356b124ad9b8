import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";

import profileApi from "../api/profileApi";
import useProfileMutation from "./useProfileMutation";

/** Picks and sends an ID photo. `pickErrorCode` is the last pick's DeviceError code. */
export default function useIdPhoto(onSent) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [photoPath, setPhotoPath] = useState(null);
  const [pickErrorCode, setPickErrorCode] = useState(null);
  const mutation = useProfileMutation({
    mutationFn: async () => profileApi.saveIdPhoto(await photos.createFormData(photoPath)),
    successMessage: t("profile.idPhoto.sent"),
  });

  // An ID photo stays on the phone only while this screen shows it.
  useEffect(() => {
    if (!photoPath) return undefined;
    return () => {
      photos.deletePhoto(photoPath);
    };
  }, [photoPath, photos]);

  async function pickPhoto(source) {
    setPickErrorCode(null);
    try {
      const pickedPath = await photos.pickPhoto(source);
      if (pickedPath) setPhotoPath(pickedPath);
    } catch (error) {
      setPickErrorCode(error.code ?? "unreadable");
    }
  }

  return {
    photoPath,
    pickErrorCode,
    pickPhoto,
    isSending: mutation.isPending,
    sendPhoto: () => mutation.mutate(undefined, { onSuccess: onSent }),
  };
}
