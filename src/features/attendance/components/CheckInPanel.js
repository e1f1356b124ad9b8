import { useTranslation } from "react-i18next";

import ApiError from "@/api/ApiError";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import SuccessMoment from "@/components/SuccessMoment";
import DeviceError from "@/services/DeviceError";
import { useServices } from "@/services/ServicesContext";
import { formatTime } from "@/utils/dates";

import useCheckIn from "../hooks/useCheckIn";
import useSchedule from "../hooks/useSchedule";
import { MARK_STYLES } from "../lib/marks";

function FailureNotice({ error }) {
  const { t } = useTranslation();
  const { location } = useServices();
  if (!(error instanceof DeviceError)) {
    return <Notice tone="red" message={ApiError.from(error).message} />;
  }
  const needsSettings = error.code === "blocked" || error.code === "disabled";
  const cause = error.code === "blocked" ? "denied" : error.code;
  return (
    <Notice
      tone="red"
      title={t(`attendance.checkIn.location.${cause}`)}
      message={t("attendance.checkIn.askBuilder")}
      actionLabel={needsSettings ? t("common.openSettings") : undefined}
      onAction={() => location.openSettings(error.code)}
    />
  );
}

function MarkNotice({ attendance: { mark, checkInAt } }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...MARK_STYLES[mark]}
      title={t(`attendance.todayMark.${mark}`)}
      message={checkInAt && t("attendance.checkedInAt", { time: formatTime(checkInAt) })}
    />
  );
}

function CheckInControls({ booking, today, attendance, limits }) {
  const { t } = useTranslation();
  const { mutation, queueItem } = useCheckIn({ booking, today, limits });
  const error = mutation.error ?? (queueItem?.error && new ApiError(queueItem.error));

  function renderNextStep() {
    // After Half or Absent, a check-in is still the worker's evidence.
    if (attendance?.checkInAt || attendance?.mark === "present") return null;
    if (queueItem && queueItem.status !== "failed") {
      return (
        <Notice
          tone="amber"
          icon="time"
          title={t("attendance.checkIn.queuedTitle")}
          message={t("attendance.checkIn.queuedMessage")}
        />
      );
    }
    if (!booking.isSitePositionConfirmed) {
      return <Notice tone="amber" message={t("attendance.checkIn.siteUnconfirmed")} />;
    }
    return (
      <>
        {error && !mutation.isPending ? <FailureNotice error={error} /> : null}
        <Button
          variant="inverse"
          icon={error ? "refresh" : "location"}
          label={error ? t("common.retry") : t("attendance.checkIn.action")}
          loading={mutation.isPending}
          onPress={() => mutation.mutate()}
        />
      </>
    );
  }

  return (
    <>
      {attendance?.mark ? <MarkNotice attendance={attendance} /> : null}
      {renderNextStep()}
      <SuccessMoment
        visible={mutation.data?.mark === "present"}
        title={t("attendance.checkIn.successTitle")}
        message={t("attendance.checkIn.successMessage", { site: booking.siteName })}
        onClose={mutation.reset}
      />
    </>
  );
}

/** For a HeroCard: today's mark and the check-in button, if the worker works `bookingId` today. */
export default function CheckInPanel({ bookingId }) {
  const { today, todayBooking, todayAttendance, checkInLimits } = useSchedule();
  if (todayBooking?.id !== bookingId) return null;
  return (
    <CheckInControls
      key={today}
      booking={todayBooking}
      today={today}
      attendance={todayAttendance}
      limits={checkInLimits}
    />
  );
}
