import { showToast } from "@/components/toast";
import { QueueRefusal } from "@/features/queue";
import i18n from "@/i18n";
import { formatDate } from "@/utils/dates";
import { getServerTime } from "@/utils/serverClock";

import attendanceApi from "../api/attendanceApi";
import { cacheCheckIn, cacheMarkResults } from "./cache";

/** Payload: `{ date, mark, markedAt, workers: [{ bookingId, workerName }] }`. */
export const MARKS_ITEM_TYPE = "attendanceMarks";
/** Payload: `{ bookingId, fix }`. */
export const CHECK_IN_ITEM_TYPE = "checkIn";

const marksHandler = {
  async send({ payload }) {
    const { date, mark, markedAt, workers } = payload;
    const { results } = await attendanceApi.putMarks(
      workers.map(({ bookingId }) => ({ bookingId, date, mark, markedAt })),
    );
    await cacheMarkResults(date, results);

    if (results.some(({ status }) => status === "superseded")) {
      showToast(i18n.t("attendance.newerMarkKept"), { type: "info" });
    }
    const rejection = results.find(({ status }) => status === "rejected");
    if (rejection) {
      const rejectedWorkers = workers.filter((_, index) => results[index].status === "rejected");
      throw new QueueRefusal({
        code: rejection.code,
        message: rejection.message,
        payload: { ...payload, workers: rejectedWorkers },
      });
    }
  },

  describe({ payload: { date, mark, workers } }, t) {
    const subject =
      workers.length === 1
        ? workers[0].workerName
        : t("common.workerCount", { count: workers.length });
    return {
      icon: "checkbox",
      title: [subject, t(`attendance.mark.${mark}`), formatDate(date)].join(" · "),
    };
  },
};

const checkInHandler = {
  async send({ payload }) {
    cacheCheckIn(await attendanceApi.checkIn(payload.bookingId, payload.fix));
  },

  describe: ({ payload }, t) => ({
    icon: "location",
    title: t("attendance.checkIn.queueTitle", {
      date: formatDate(getServerTime(payload.fix.capturedAt)),
    }),
  }),
};

/** @type {Record<string, import("@/features/queue").QueueHandler>} */
export const attendanceQueueHandlers = {
  [MARKS_ITEM_TYPE]: marksHandler,
  [CHECK_IN_ITEM_TYPE]: checkInHandler,
};
