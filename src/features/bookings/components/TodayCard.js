import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import IconTile from "@/components/IconTile";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";
import { CheckInPanel, useSchedule } from "@/features/attendance";
import { countDays } from "@/utils/dates";

import { countBookedDays, formatTerms } from "../lib/bookingText";

/** The worker's booking for today, with check-in; nothing on a free day. */
export default function TodayCard() {
  const { t } = useTranslation();
  const { today, todayBooking: booking } = useSchedule();
  if (!booking) return null;

  return (
    <HeroCard>
      <Touchable onPress={() => router.push(`/bookings/${booking.id}`)}>
        <Row gap="md">
          <Column fill>
            <AppText variant="metaStrong" color="white">
              {t("bookings.todayProgress", {
                day: countDays(booking.startDate, today),
                total: countBookedDays(booking),
              })}
            </AppText>
            <AppText variant="title" color="white">
              {booking.siteName}
            </AppText>
            <AppText color="white">{formatTerms(booking, t)}</AppText>
          </Column>
          <IconTile skill={booking.role} tone="hero" size={48} />
        </Row>
      </Touchable>
      <CheckInPanel bookingId={booking.id} />
    </HeroCard>
  );
}
