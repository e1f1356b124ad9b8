import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Card from "@/components/Card";
import TextField from "@/components/TextField";
import TextLink from "@/components/TextLink";

import StarPicker from "./StarPicker";
import SubjectRow from "./SubjectRow";

// The server's limit. One longer comment would make it refuse the whole crew's request.
const MAX_COMMENT_LENGTH = 4000;

function CrewRatingCard({ subject, draft, onChange }) {
  const { t } = useTranslation();
  const updateDraft = (changes) => onChange(subject.bookingId, changes);
  const hasComment = draft?.comment !== undefined;

  return (
    <Card gap="xs">
      <SubjectRow subject={subject} />
      <StarPicker
        label={t("ratings.ratePerson", { name: subject.name })}
        value={draft?.stars}
        onChange={(stars) => updateDraft({ stars })}
      />
      {hasComment ? (
        <TextField
          label={t("ratings.comment")}
          hint={t("ratings.commentHint")}
          value={draft.comment}
          onChangeText={(comment) => updateDraft({ comment })}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
      ) : null}
      {draft?.stars && !hasComment ? (
        <TextLink
          icon="chatbox-outline"
          label={t("ratings.addComment")}
          onPress={() => updateDraft({ comment: "" })}
          style={styles.commentLink}
        />
      ) : null}
    </Card>
  );
}

export default memo(CrewRatingCard);

const styles = StyleSheet.create({
  commentLink: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
