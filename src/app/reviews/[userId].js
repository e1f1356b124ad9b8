import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import {
  NoReviews,
  RatingBreakdown,
  Review,
  useRatingSummary,
  useReviews,
} from "@/features/ratings";

export default function ReviewsScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const { data: summary, refetch: refetchSummary } = useRatingSummary(userId);
  const reviewsQuery = useReviews(userId);

  return (
    <Screen title={t("ratings.reviews")} subtitle={summary?.name} back scroll={false}>
      <PagedList
        query={reviewsQuery}
        onRefresh={() => Promise.all([refetchSummary(), reviewsQuery.refetch()])}
        header={
          summary?.ratingCount ? (
            <Card>
              <RatingBreakdown summary={summary} />
            </Card>
          ) : null
        }
        skeleton={<SkeletonList variant="row" hero={!summary} />}
        empty={<NoReviews />}
        renderItem={({ item }) => (
          <Card>
            <Review review={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
