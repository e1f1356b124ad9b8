import { onlineManager } from "@tanstack/react-query";
import { geoDistance } from "d3-geo";

import ApiError from "@/api/ApiError";
import { enqueue } from "@/features/queue";
import i18n from "@/i18n";
import { formatDistance } from "@/utils/distance";

import attendanceApi from "../api/attendanceApi";
import { cacheCheckIn } from "./cache";
import { CHECK_IN_ITEM_TYPE } from "./queueHandlers";

const EARTH_RADIUS_KILOMETERS = 6371;

/** The server's later refusal would come too late for the worker to move and try again. */
function findOfflineRefusal(booking, fix, limits) {
  if (fix.accuracyMeters > limits.maxAccuracyMeters) return i18n.t("attendance.checkIn.weakFix");
  const kilometers =
    geoDistance([fix.lng, fix.lat], [booking.siteLng, booking.siteLat]) * EARTH_RADIUS_KILOMETERS;
  const maxKilometers = limits.maxDistanceMeters / 1000;
  if (kilometers <= maxKilometers) return null;
  return i18n.t("attendance.checkIn.tooFar", {
    distance: formatDistance(kilometers),
    limit: formatDistance(maxKilometers),
  });
}

/** Resolves to the stored day, or to null when the server is unreachable and `fix` was queued. */
export async function submitCheckIn(booking, fix, limits) {
  if (onlineManager.isOnline()) {
    try {
      const dayRecord = await attendanceApi.checkIn(booking.id, fix);
      cacheCheckIn(dayRecord);
      return dayRecord;
    } catch (error) {
      if (!error.isRetryable) throw error;
    }
  }
  const message = findOfflineRefusal(booking, fix, limits);
  if (message) throw new ApiError({ code: "check_in_refused", message });
  await enqueue(CHECK_IN_ITEM_TYPE, { bookingId: booking.id, fix });
  return null;
}
