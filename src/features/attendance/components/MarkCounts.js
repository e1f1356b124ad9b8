import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Row from "@/components/Row";

import { countMarks, MARK_STYLES } from "../lib/marks";

/** A badge with the number of `records` for each mark; it is also the legend of the symbols. */
export default function MarkCounts({ records }) {
  const { t } = useTranslation();
  const counts = Object.entries(countMarks(records)).filter(
    ([mark, count]) => mark !== "unmarked" || count > 0,
  );

  return (
    <Row wrap justify="center">
      {counts.map(([mark, count]) => (
        <Badge
          key={mark}
          {...MARK_STYLES[mark]}
          label={`${t(`attendance.mark.${mark}`)} ${count}`}
        />
      ))}
    </Row>
  );
}
