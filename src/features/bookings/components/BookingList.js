import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";

import useBookings from "../hooks/useBookings";
import BookingCard from "./BookingCard";

/** A worker's bookings of one `period`, "current" or "past". */
export default function BookingList({ period, header }) {
  const { t } = useTranslation();
  const query = useBookings(period);

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <BookingCard booking={item} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t(`bookings.emptyTitle.${period}`)}
          message={t("bookings.emptyMessage")}
          actionLabel={t("bookings.findWork")}
          actionIcon="search"
          onAction={() => router.navigate("/worker/search")}
        />
      }
    />
  );
}
