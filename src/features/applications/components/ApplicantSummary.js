import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import LevelBadge from "@/components/LevelBadge";
import MetaItem from "@/components/MetaItem";
import PersonRow from "@/components/PersonRow";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";
import { formatWorkerDistance } from "@/features/jobs";

function ApplicantBadges({ applicant }) {
  const { t } = useTranslation();
  const { isSkillMatch, skill, isPriority, level, workedForYouCount: count } = applicant;
  const badges = [
    !isSkillMatch && <Badge key="skill" skill={skill} label={t(`common.skill.${skill}`)} />,
    isPriority && (
      <Badge key="priority" icon="flash" tone="amber" label={t("applications.priority")} />
    ),
    level !== "worker" && <LevelBadge key="level" level={level} />,
    count > 0 && (
      <Badge
        key="history"
        icon="repeat"
        tone="blue"
        label={t("applications.workedForYou", { count })}
      />
    ),
  ].filter(Boolean);
  return badges.length > 0 ? <Row wrap>{badges}</Row> : null;
}

export default function ApplicantSummary({ applicant }) {
  const { t } = useTranslation();
  const { experienceYears, completedDays, distanceKm } = applicant;
  // A hired worker is paid the job's rate, whatever they asked.
  const askingRate = applicant.bookingId
    ? null
    : { paise: applicant.dailyRate, label: t("applications.asks") };
  return (
    <>
      <PersonRow
        name={applicant.name}
        verified={applicant.verification === "verified"}
        chevron={false}
        amount={askingRate}
        onPress={() => router.push(`/workers/${applicant.workerId}`)}
      >
        <RatingLabel rating={applicant.mRating} count={applicant.ratingCount} />
      </PersonRow>
      <Row wrap gap="md">
        <MetaItem icon="construct" label={t("common.yearCount", { count: experienceYears })} />
        <MetaItem
          icon="checkmark-done"
          label={t("applications.daysWorked", { count: completedDays })}
        />
        {distanceKm === null ? null : (
          <MetaItem icon="navigate" label={formatWorkerDistance(t, distanceKm)} />
        )}
      </Row>
      <ApplicantBadges applicant={applicant} />
    </>
  );
}
