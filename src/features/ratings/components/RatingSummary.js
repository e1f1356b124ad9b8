import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Column from "@/components/Column";
import ListGroup from "@/components/ListGroup";
import QueryView from "@/components/QueryView";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";

import useRatingSummary from "../hooks/useRatingSummary";
import NoReviews from "./NoReviews";
import RatingBreakdown from "./RatingBreakdown";
import Review from "./Review";

const PREVIEW_LINE_COUNT = 4;

/** A profile's section with the mean, the distribution and the latest reviews. */
export default function RatingSummary({ userId }) {
  const { t } = useTranslation();
  const query = useRatingSummary(userId);

  return (
    <Column gap="md">
      <SectionHeader
        title={t("ratings.reviews")}
        actionLabel={query.data?.ratingCount ? t("common.seeAll") : null}
        onAction={() => router.push(`/reviews/${userId}`)}
      />
      <QueryView query={query} skeleton={<SkeletonList count={1} />} compact>
        {(summary) => (
          <ListGroup gap="md">
            {summary.ratingCount ? <RatingBreakdown summary={summary} /> : <NoReviews compact />}
            {summary.latestReviews.map((review) => (
              <Review key={review.id} review={review} maxLineCount={PREVIEW_LINE_COUNT} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Column>
  );
}
