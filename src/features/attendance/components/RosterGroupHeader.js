import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Column from "@/components/Column";
import Row from "@/components/Row";

export default function RosterGroupHeader({ title, subtitle, rows }) {
  const { t } = useTranslation();
  const markedCount = rows.filter(({ mark }) => mark).length;
  const isComplete = markedCount === rows.length;

  return (
    <Row>
      <Column fill>
        <AppText variant="cardTitle" role="heading" aria-level={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="meta">{subtitle}</AppText> : null}
      </Column>
      <Badge
        label={t("attendance.markedCount", { marked: markedCount, total: rows.length })}
        icon={isComplete ? "checkmark-done" : "time-outline"}
        tone={isComplete ? "green" : "amber"}
      />
    </Row>
  );
}
