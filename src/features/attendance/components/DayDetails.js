import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Divider from "@/components/Divider";
import IconTile from "@/components/IconTile";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { formatDate, formatLongDate, formatTime } from "@/utils/dates";

import { MARK_STYLES } from "../lib/marks";
import markWorkers from "../lib/markWorkers";
import { CheckInEvidence, QueuedStatus } from "./DayStatus";
import MarkButtons from "./MarkButtons";

function ChangeRow({ change }) {
  const { t } = useTranslation();
  const author = change.source === "agent" ? t("support.agent") : change.authorName;

  return (
    <Row gap="md">
      <IconTile {...MARK_STYLES[change.mark]} size={32} round />
      <Column fill>
        <AppText variant="label">{`${t(`attendance.mark.${change.mark}`)} · ${author}`}</AppText>
        <AppText variant="meta">
          {`${formatDate(change.markedAt)}, ${formatTime(change.markedAt)}`}
        </AppText>
      </Column>
    </Row>
  );
}

/** One day's mark, evidence and history. `canMark` adds the seeker's buttons. */
export default function DayDetails({ booking, day, canMark }) {
  const { t } = useTranslation();
  const mark = day.mark ?? "unmarked";
  const entry = { bookingId: booking.id, workerName: booking.workerName };

  return (
    <Card>
      <Row wrap justify="space-between">
        <Column>
          <AppText variant="cardTitle" role="heading" aria-level={2}>
            {formatLongDate(day.date)}
          </AppText>
          {day.siteName ? <AppText variant="meta">{day.siteName}</AppText> : null}
        </Column>
        <Badge {...MARK_STYLES[mark]} label={t(`attendance.mark.${mark}`)} />
      </Row>
      {day.checkInAt ? <CheckInEvidence record={day} /> : null}
      {day.mark ? null : (
        <Notice
          tone="amber"
          message={day.checkInAt ? t("attendance.lateCheckIn") : t("attendance.unmarkedHint")}
        />
      )}
      {day.failureMessage ? (
        <Notice tone="red" title={t("offline.status.failed")} message={day.failureMessage} />
      ) : null}
      {canMark ? (
        <MarkButtons
          label={booking.workerName}
          value={day.mark}
          lockedMarks={day.lockedMarks}
          onChange={(nextMark) => markWorkers([entry], day.date, nextMark)}
        />
      ) : null}
      {day.isQueued ? <QueuedStatus /> : null}
      {day.changes.length > 0 ? <Divider /> : null}
      {day.changes.map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
    </Card>
  );
}
