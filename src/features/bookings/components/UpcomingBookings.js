import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import DateTile from "@/components/DateTile";
import HorizontalScroll from "@/components/HorizontalScroll";
import Row from "@/components/Row";
import SectionHeader from "@/components/SectionHeader";
import { useSchedule } from "@/features/attendance";
import { formatMoney } from "@/utils/money";

import { countBookedDays } from "../lib/bookingText";

function UpcomingCard({ booking, style }) {
  const { t } = useTranslation();
  const dayCount = countBookedDays(booking);
  const wages = formatMoney(dayCount * booking.ratePerDay);

  return (
    <Card onPress={() => router.push(`/bookings/${booking.id}`)} style={[styles.card, style]}>
      <Row gap="md">
        <DateTile date={booking.startDate} tone="blue" />
        <Column fill>
          <AppText variant="cardTitle" numberOfLines={2}>
            {booking.siteName}
          </AppText>
          <AppText variant="meta">{`${t("common.dayCount", { count: dayCount })} · ${wages}`}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** A strip of the worker's bookings that have not started; nothing when there are none. */
export default function UpcomingBookings() {
  const { t } = useTranslation();
  const { upcomingBookings } = useSchedule();
  if (upcomingBookings.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("bookings.upcoming")}
        actionLabel={t("common.seeAll")}
        onAction={() => router.navigate("/worker/my-work?tab=current")}
      />
      {upcomingBookings.length === 1 ? (
        <UpcomingCard booking={upcomingBookings[0]} />
      ) : (
        <HorizontalScroll gap="md">
          {upcomingBookings.map((booking) => (
            <UpcomingCard key={booking.id} booking={booking} style={styles.stripCard} />
          ))}
        </HorizontalScroll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  stripCard: { width: 232 },
});
