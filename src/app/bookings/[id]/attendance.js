import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { CalendarScreen } from "@/features/attendance";
import { BookingView } from "@/features/bookings";

export default function BookingAttendanceRoute() {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams();

  return (
    <BookingView bookingId={id} title={t("attendance.title")}>
      {(booking) => <CalendarScreen key={date} booking={booking} initialDate={date} />}
    </BookingView>
  );
}
