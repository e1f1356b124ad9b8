import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import IconTile from "@/components/IconTile";
import MetaItem from "@/components/MetaItem";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";

import { countBookedDays, formatTerms } from "../lib/bookingText";
import BookingStatusBadge from "./BookingStatusBadge";

export default function BookingHero({ booking, title, children }) {
  const { t } = useTranslation();
  const dates = formatDateRange(booking.startDate, booking.endDate);
  const dayCount = t("common.dayCount", { count: countBookedDays(booking) });

  return (
    <HeroCard>
      <Row gap="md">
        <Column fill>
          <AppText variant="title" color="white">
            {title}
          </AppText>
          <AppText color="white">{formatTerms(booking, t)}</AppText>
        </Column>
        <IconTile skill={booking.role} tone="hero" size={48} />
      </Row>
      <Row wrap gap="md">
        <BookingStatusBadge status={booking.status} />
        <MetaItem icon="calendar" color="white" label={`${dates} · ${dayCount}`} />
      </Row>
      {children}
    </HeroCard>
  );
}
