import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import {
  ExchangedRatings,
  RatingFields,
  SubjectRow,
  useBookingRatings,
  useRatingForm,
} from "@/features/ratings";

export default function RateBookingScreen() {
  const { t } = useTranslation();
  const { id: bookingId } = useLocalSearchParams();
  const query = useBookingRatings(bookingId);
  const canRate = query.data?.canRate ?? false;
  const { control, submit, isSubmitting } = useRatingForm({
    bookingId,
    canRate,
    // A screen that was opened by a link has no history, and shows the saved rating instead.
    onSaved: () => router.canGoBack() && router.back(),
  });

  return (
    <Screen
      title={t("ratings.title")}
      back
      footer={
        canRate ? (
          <Button label={t("ratings.send", { count: 1 })} loading={isSubmitting} onPress={submit} />
        ) : null
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} variant="row" />}>
        {(ratings) => (
          <>
            <Card>
              <SubjectRow subject={ratings} avatarSize={56} />
            </Card>
            {canRate ? <RatingFields control={control} /> : <ExchangedRatings ratings={ratings} />}
            {ratings.refusal && !ratings.given ? (
              <Notice message={ratings.refusal.message} />
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
