import { useTranslation } from "react-i18next";

import StatTile from "@/components/StatTile";

export default function HeadcountTile({ headcount, onPress }) {
  const { t } = useTranslation();
  const { bookedCount, presentCount } = headcount;

  return (
    <StatTile
      icon="checkmark-done"
      tone="green"
      value={bookedCount > 0 ? `${presentCount}/${bookedCount}` : "0"}
      label={t("sites.onSiteToday")}
      onPress={onPress}
    />
  );
}
