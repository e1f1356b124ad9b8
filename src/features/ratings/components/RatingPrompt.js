import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import { formatDate } from "@/utils/dates";

import useBookingRatings from "../hooks/useBookingRatings";
import useNextPendingRating from "../hooks/useNextPendingRating";
import ExchangedRatings from "./ExchangedRatings";

function PromptCard({ subject, pendingCount = 1 }) {
  const { t } = useTranslation();
  const isSingle = pendingCount === 1;

  return (
    <Card
      onPress={() => router.push(isSingle ? `/bookings/${subject.bookingId}/rate` : "/ratings")}
    >
      <ListRow
        icon="star"
        tone="amber"
        title={
          isSingle
            ? t("ratings.ratePerson", { name: subject.name })
            : t("ratings.waiting", { count: pendingCount })
        }
        subtitle={t("ratings.deadline", { date: formatDate(subject.lastRatingDate) })}
        chevron
      />
    </Card>
  );
}

function BookingPrompt({ bookingId }) {
  const { data: ratings } = useBookingRatings(bookingId);
  if (!ratings) return null;

  return (
    <>
      {ratings.canRate ? <PromptCard subject={ratings} /> : null}
      <ExchangedRatings ratings={ratings} />
    </>
  );
}

function PendingPrompt() {
  const { data: page } = useNextPendingRating();
  const subject = page?.items[0];
  return subject ? <PromptCard subject={subject} pendingCount={page.totalCount} /> : null;
}

/** Asks for the rating of `bookingId`, or for all that wait. Renders nothing when none does. */
export default function RatingPrompt({ bookingId }) {
  return bookingId ? <BookingPrompt bookingId={bookingId} /> : <PendingPrompt />;
}
