import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import MetaItem from "@/components/MetaItem";
import RatingLabel from "@/components/RatingLabel";
import { formatFullDate } from "@/utils/dates";

export default function HistoryCard({ entry }) {
  const { t } = useTranslation();
  const days = t("common.dayCount", { count: entry.days });

  return (
    <Card gap="sm" accessible>
      <ListRow
        skill={entry.role}
        title={entry.seekerName}
        subtitle={`${t(`common.skill.${entry.role}`)} · ${entry.locality}`}
        right={entry.stars ? <RatingLabel rating={entry.stars} /> : null}
      />
      <MetaItem icon="calendar" label={`${formatFullDate(entry.startDate)} · ${days}`} />
    </Card>
  );
}
