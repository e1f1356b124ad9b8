import { useTranslation } from "react-i18next";

import Icon from "@/components/Icon";
import Row from "@/components/Row";

import { STAR_VALUES } from "../lib/constants";

function getIconName(rating, stars) {
  if (rating >= stars - 0.25) return "star";
  return rating >= stars - 0.75 ? "star-half" : "star-outline";
}

/** Shows `rating` to the nearest half star. */
export default function Stars({ rating, size = 16 }) {
  const { t } = useTranslation();
  const label = t("common.ratedOutOfFive", { rating: Number(rating.toFixed(1)) });

  return (
    <Row gap="xxs" accessible role="img" aria-label={label}>
      {STAR_VALUES.map((stars) => (
        <Icon key={stars} name={getIconName(rating, stars)} size={size} color="star" />
      ))}
    </Row>
  );
}
