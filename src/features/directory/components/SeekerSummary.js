import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";
import Notice from "@/components/Notice";
import PersonRow from "@/components/PersonRow";
import { formatDatePattern } from "@/utils/dates";

export default function SeekerSummary({ seeker }) {
  const { t } = useTranslation();
  const memberSince = formatDatePattern(seeker.createdAt, "MMMM YYYY");

  return (
    <Card>
      <PersonRow
        name={seeker.name}
        avatarSize={64}
        subtitle={t("directory.memberSince", { date: memberSince })}
      >
        {seeker.locality ? <MetaItem icon="location" label={seeker.locality} /> : null}
      </PersonRow>
      <Notice
        tone={seeker.paysOnTime ? "green" : "grey"}
        icon={seeker.paysOnTime ? "shield-checkmark" : "wallet"}
        title={seeker.paysOnTime ? t("jobs.paysOnTime") : undefined}
        message={
          seeker.onTimePercent === null
            ? t("directory.noPaymentRecord")
            : t("directory.onTimeRecord", { percent: seeker.onTimePercent })
        }
      />
    </Card>
  );
}
