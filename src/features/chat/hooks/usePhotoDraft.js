import { useState } from "react";

import { useServices } from "@/services/ServicesContext";

/** A picked photo that is not sent yet. `errorCode` is the last pick's DeviceError code. */
export default function usePhotoDraft() {
  const { photos } = useServices();
  const [photoPath, setPhotoPath] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  async function pickPhoto(source) {
    setErrorCode(null);
    try {
      setPhotoPath(await photos.pickPhoto(source));
    } catch (error) {
      setErrorCode(error.code ?? "unreadable");
    }
  }

  function discardPhoto() {
    if (photoPath) photos.deletePhoto(photoPath);
  }

  return { photoPath, errorCode, pickPhoto, discardPhoto };
}
