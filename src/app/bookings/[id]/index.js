import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { BookingScreen, BookingView } from "@/features/bookings";
import { RatingPrompt } from "@/features/ratings";

export default function BookingRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();

  return (
    <BookingView bookingId={id} title={t("bookings.title")}>
      {(booking) => (
        <BookingScreen booking={booking}>
          {booking.status === "completed" ? <RatingPrompt bookingId={id} /> : null}
        </BookingScreen>
      )}
    </BookingView>
  );
}
