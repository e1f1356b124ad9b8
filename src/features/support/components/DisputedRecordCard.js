import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import ListRow from "@/components/ListRow";
import { formatWeekdayDate } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

export default function DisputedRecordCard({ record, date, onPress }) {
  const { t } = useTranslation();

  return (
    <Card gap="sm" onPress={onPress}>
      <ListRow
        icon="business"
        title={record.siteName}
        subtitle={record.otherPartyName}
        chevron={Boolean(onPress)}
      />
      <Divider dashed />
      {date ? <DetailRow label={t("support.day")} value={formatWeekdayDate(date)} /> : null}
      {record.paymentAmount ? (
        <DetailRow label={t("support.payment")} value={formatMoney(record.paymentAmount)} />
      ) : null}
      <DetailRow label={t("support.amountDue")} value={formatMoney(record.amountDue)} total />
    </Card>
  );
}
