import { useTranslation } from "react-i18next";

import Badge from "./Badge";

export default function LevelBadge({ level, compact = false }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.level.${level}`)} icon={compact ? null : "ribbon"} tone="violet" />
  );
}
