import { useMutation } from "@tanstack/react-query";

import { discardQueueItem, useQueueItems } from "@/features/queue";
import DeviceError from "@/services/DeviceError";
import { useServices } from "@/services/ServicesContext";
import { toIsoDate } from "@/utils/dates";
import { getServerTime } from "@/utils/serverClock";

import { submitCheckIn } from "../lib/checkIn";
import { CHECK_IN_ITEM_TYPE } from "../lib/queueHandlers";

const MAX_FIX_AGE_MS = 2 * 60_000;

/** Returns the check-in mutation, and the `queueItem` of a check-in of `today` that is unsent. */
export default function useCheckIn({ booking, today, limits }) {
  const { location } = useServices();
  const queueItem = useQueueItems(CHECK_IN_ITEM_TYPE).find(
    ({ payload }) =>
      payload.bookingId === booking.id &&
      toIsoDate(getServerTime(payload.fix.capturedAt)) === today,
  );

  const mutation = useMutation({
    async mutationFn() {
      const fix = await location.getCurrentFix();
      // The server cannot tell a cached fix from a check-in that waited in the queue.
      if (Date.now() - Date.parse(fix.capturedAt) > MAX_FIX_AGE_MS)
        throw new DeviceError("timeout");
      if (queueItem) await discardQueueItem(queueItem.id);
      return submitCheckIn(booking, fix, limits);
    },
  });

  return { mutation, queueItem };
}
