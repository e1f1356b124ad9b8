import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

export default function HeadcountBadge({ headcount }) {
  const { t } = useTranslation();
  const { bookedCount, presentCount, unmarkedCount } = headcount;

  if (bookedCount === 0) return null;
  return unmarkedCount > 0 ? (
    <Badge tone="amber" icon="time" label={t("sites.unmarked", { total: unmarkedCount })} />
  ) : (
    <Badge
      tone="green"
      icon="checkmark"
      label={t("sites.present", { present: presentCount, total: bookedCount })}
    />
  );
}
