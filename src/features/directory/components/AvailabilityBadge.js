import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

export default function AvailabilityBadge({ available }) {
  const { t } = useTranslation();
  return available ? (
    <Badge tone="green" icon="checkmark-circle" label={t("directory.available")} />
  ) : (
    <Badge tone="grey" icon="moon" label={t("directory.unavailable")} />
  );
}
