import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import MetaItem from "@/components/MetaItem";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";

export default function WorkHistoryCard({ item }) {
  const { t } = useTranslation();

  return (
    <Card gap="sm" onPress={() => router.push(`/bookings/${item.bookingId}`)}>
      <ListRow
        skill={item.role}
        title={item.siteName}
        subtitle={item.seekerName}
        amount={{ paise: item.earnedAmount }}
      />
      <Row wrap gap="md">
        <MetaItem icon="calendar" label={formatDateRange(item.startDate, item.endDate)} />
        <MetaItem icon="checkmark-done" label={t("common.dayCount", { count: item.workedDays })} />
        {item.stars ? <RatingLabel rating={item.stars} /> : null}
      </Row>
    </Card>
  );
}
