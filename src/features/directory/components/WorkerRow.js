import { useTranslation } from "react-i18next";

import Column from "@/components/Column";
import PersonRow from "@/components/PersonRow";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";

export default function WorkerRow({ worker, detail, onPress }) {
  const { t } = useTranslation();
  const experience = t("common.yearCount", { count: worker.experienceYears });

  return (
    <Column gap="sm">
      <PersonRow
        name={worker.name}
        verified={worker.verification === "verified"}
        subtitle={`${t(`common.skill.${worker.skill}`)} · ${experience}`}
        amount={{ paise: worker.dailyRate, label: t("applications.asks") }}
        chevron={false}
        onPress={onPress}
      />
      <Row wrap gap="md">
        <RatingLabel rating={worker.mRating} />
        {detail}
      </Row>
    </Column>
  );
}
