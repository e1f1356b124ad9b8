import { useMutation } from "@tanstack/react-query";

import DeviceError from "@/services/DeviceError";
import { useServices } from "@/services/ServicesContext";

// A coarser fix could put the site's workers outside the check-in radius.
const MAX_ACCURACY_METERS = 100;

/** Reads the phone's position on `mutate()`. It fails with a DeviceError, "weak" for a coarse fix. */
export default function useCurrentPosition(onFound) {
  const { location } = useServices();
  return useMutation({
    networkMode: "always",
    async mutationFn() {
      const { lat, lng, accuracyMeters } = await location.getCurrentFix();
      if (accuracyMeters > MAX_ACCURACY_METERS) throw new DeviceError("weak");
      return { lat, lng };
    },
    onSuccess: (position) => onFound(position),
  });
}
