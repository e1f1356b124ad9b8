import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import PersonRow from "@/components/PersonRow";
import Row from "@/components/Row";
import { formatFullDate } from "@/utils/dates";

import Stars from "./Stars";

export default function Review({ review, maxLineCount }) {
  const { t } = useTranslation();

  return (
    <Column gap="xs">
      <PersonRow name={review.authorName} avatarSize={40}>
        <Row wrap>
          <Stars rating={review.stars} size={14} />
          <AppText variant="meta">
            {`${t(`common.skill.${review.role}`)} · ${formatFullDate(review.createdAt)}`}
          </AppText>
        </Row>
      </PersonRow>
      {review.comment ? <AppText numberOfLines={maxLineCount}>{review.comment}</AppText> : null}
    </Column>
  );
}
