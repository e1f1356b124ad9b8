import { useTranslation } from "react-i18next";

import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

/** Shows "New" while `rating` is null or 0. */
export default function RatingLabel({ rating, count, suffix }) {
  const { t } = useTranslation();
  const value = rating ? rating.toFixed(1) : t("common.new");
  const details = rating && count ? t("common.ratingCount", { count }) : null;
  const spokenValue = rating ? t("common.ratedOutOfFive", { rating: value }) : value;

  return (
    <Row
      gap="xs"
      wrap
      accessible
      role="img"
      aria-label={details ? `${spokenValue}, ${details}` : spokenValue}
    >
      <Icon name={rating ? "star" : "star-outline"} size={15} color="star" />
      <AppText variant="metaStrong">{rating && suffix ? `${value} ${suffix}` : value}</AppText>
      {details ? <AppText variant="meta">{`· ${details}`}</AppText> : null}
    </Row>
  );
}
