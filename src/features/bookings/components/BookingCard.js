import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";
import MetaItem from "@/components/MetaItem";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import { countBookedDays } from "../lib/bookingText";
import BookingStatusBadge from "./BookingStatusBadge";

export default function BookingCard({ booking }) {
  const { t } = useTranslation();
  const { amountDue, earnedAmount, unmarkedDays } = booking;

  return (
    <Card onPress={() => router.push(`/bookings/${booking.id}`)}>
      <ListRow
        skill={booking.role}
        title={booking.siteName}
        subtitle={booking.seekerName}
        amount={
          booking.status === "completed"
            ? { paise: earnedAmount, caption: t("bookings.earned") }
            : { paise: booking.ratePerDay, caption: t("common.perDay") }
        }
      />
      <Row wrap gap="md">
        <MetaItem icon="calendar" label={formatDateRange(booking.startDate, booking.endDate)} />
        <MetaItem icon="sunny" label={t("common.dayCount", { count: countBookedDays(booking) })} />
        {unmarkedDays > 0 ? (
          <MetaItem
            icon="help-circle"
            iconColor="warning"
            label={t("bookings.unmarkedDays", { count: unmarkedDays })}
          />
        ) : null}
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <BookingStatusBadge status={booking.status} />
        {amountDue > 0 ? (
          <Badge
            icon="time"
            tone="amber"
            label={t("bookings.dueBadge", { amount: formatMoney(amountDue) })}
          />
        ) : null}
        {amountDue === 0 && earnedAmount > 0 ? (
          <Badge icon="checkmark-circle" tone="green" label={t("bookings.paid")} />
        ) : null}
      </Row>
    </Card>
  );
}
