import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Notice from "@/components/Notice";
import PersonRow from "@/components/PersonRow";
import RatingLabel from "@/components/RatingLabel";

export default function JobSeekerCard({ seeker }) {
  const { t } = useTranslation();
  return (
    <Card>
      <PersonRow name={seeker.name} onPress={() => router.push(`/seekers/${seeker.id}`)}>
        <RatingLabel rating={seeker.seekerRating} count={seeker.ratingCount} />
      </PersonRow>
      {seeker.onTimePercent === null ? null : (
        <Notice
          tone={seeker.paysOnTime ? "green" : "grey"}
          icon={seeker.paysOnTime ? "shield-checkmark" : "time"}
          message={t("jobs.detail.onTime", { percent: seeker.onTimePercent })}
        />
      )}
    </Card>
  );
}
