import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Notice from "@/components/Notice";
import PersonRow from "@/components/PersonRow";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";

export default function JobSeekerCard({ seeker, action }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap style={styles.row}>
        <Column style={styles.person}>
          <PersonRow
            name={seeker.name}
            chevron={false}
            onPress={() => router.push(`/seekers/${seeker.id}`)}
          >
            <RatingLabel rating={seeker.seekerRating} count={seeker.ratingCount} />
          </PersonRow>
        </Column>
        {action ? <Column style={styles.action}>{action}</Column> : null}
      </Row>
      {seeker.onTimePercent === null ? null : (
        <Notice
          tone={seeker.paysOnTime ? "green" : "grey"}
          icon={seeker.paysOnTime ? "shield-checkmark" : "time"}
          message={t("directory.onTimeRecord", { percent: seeker.onTimePercent })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  // On a narrow phone the action wraps to a full-width row, instead of squeezing the name.
  person: { flexGrow: 100, flexShrink: 1, flexBasis: 190 },
  action: { flexGrow: 1 },
});
