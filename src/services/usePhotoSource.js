import { useEffect, useState } from "react";

import { useServices } from "./ServicesContext";

/** The image source of a stored `photoPath`, or else of an authorised `url`. Null until known. */
export default function usePhotoSource({ photoPath, url, token }) {
  const { photos } = useServices();
  const [loaded, setLoaded] = useState(null);
  const photoKey = photoPath ?? url;

  useEffect(() => {
    if (!photoKey) return undefined;
    let isCurrent = true;
    const request = photoPath
      ? photos.getLocalSource(photoPath)
      : photos.getRemoteSource(url, token);
    request.then((source) => isCurrent && setLoaded({ photoKey, source }));
    return () => {
      isCurrent = false;
    };
  }, [photos, photoKey, photoPath, url, token]);

  return loaded && loaded.photoKey === photoKey ? loaded.source : null;
}
