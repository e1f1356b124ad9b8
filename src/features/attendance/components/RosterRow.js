import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";
import Notice from "@/components/Notice";
import PersonRow from "@/components/PersonRow";

import markWorkers from "../lib/markWorkers";
import { CheckInEvidence, QueuedStatus } from "./DayStatus";
import MarkButtons from "./MarkButtons";

function RowStatus({ entry, mark, isQueued }) {
  const { t } = useTranslation();
  if (isQueued) return <QueuedStatus />;
  if (entry.checkInAt) return <CheckInEvidence record={entry} />;
  if (mark) return <MetaItem icon="cloud-done-outline" label={t("common.saved")} />;
  return <MetaItem icon="ellipse-outline" label={t("attendance.mark.unmarked")} />;
}

function RosterRow({ entry, date, mark, isQueued, failureMessage }) {
  const { t } = useTranslation();

  return (
    <Card gap="sm">
      <PersonRow
        name={entry.workerName}
        avatarSize={40}
        titleAccessory={
          entry.isTeamLead ? (
            <Badge label={t("attendance.teamLead")} tone="violet" style={styles.leadBadge} />
          ) : null
        }
        onPress={() => router.push(`/bookings/${entry.bookingId}`)}
      >
        <RowStatus entry={entry} mark={mark} isQueued={isQueued} />
      </PersonRow>
      {entry.checkInAt && !mark ? (
        <Notice tone="amber" message={t("attendance.lateCheckIn")} />
      ) : null}
      {failureMessage ? (
        <Notice tone="red" title={t("offline.status.failed")} message={failureMessage} />
      ) : null}
      <MarkButtons
        label={entry.workerName}
        value={mark}
        lockedMarks={entry.lockedMarks}
        onChange={(nextMark) => markWorkers([entry], date, nextMark)}
      />
    </Card>
  );
}

export default memo(RosterRow);

const styles = StyleSheet.create({
  leadBadge: { flexShrink: 0 },
});
