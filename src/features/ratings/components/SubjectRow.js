import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import PersonRow from "@/components/PersonRow";
import { formatDateRange } from "@/utils/dates";

/** Who is rated, and for which work. */
export default function SubjectRow({ subject, avatarSize }) {
  const { t } = useTranslation();
  const dateRange = formatDateRange(subject.startDate, subject.endDate);

  return (
    <PersonRow
      name={subject.name}
      avatarSize={avatarSize}
      subtitle={`${t(`common.skill.${subject.role}`)} · ${subject.siteName}`}
    >
      <AppText variant="meta">
        {`${dateRange} · ${t("ratings.workedDays", { count: subject.workedDays })}`}
      </AppText>
    </PersonRow>
  );
}
