import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import ListGroup from "@/components/ListGroup";
import Row from "@/components/Row";

import Stars from "./Stars";

function RatingLine({ label, rating }) {
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <AppText variant="bodyStrong">{label}</AppText>
        <Stars rating={rating.stars} size={20} />
      </Row>
      {rating.comment ? <AppText>{rating.comment}</AppText> : null}
    </Column>
  );
}

/** The ratings that the two sides of a booking have given so far. */
export default function ExchangedRatings({ ratings: { given, received } }) {
  const { t } = useTranslation();
  if (!given && !received) return null;

  return (
    <ListGroup gap="md">
      {received ? <RatingLine label={t("ratings.received")} rating={received} /> : null}
      {given ? <RatingLine label={t("ratings.given")} rating={given} /> : null}
    </ListGroup>
  );
}
