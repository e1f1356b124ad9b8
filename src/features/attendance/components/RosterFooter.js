import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import useConfirm from "@/components/useConfirm";
import { formatLongDate } from "@/utils/dates";

import markWorkers from "../lib/markWorkers";
import MarkCounts from "./MarkCounts";

/** Marks the unmarked `rows` present at once; when there are none, shows the day's totals. */
export default function RosterFooter({ rows, date }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const entries = rows
    .filter(({ entry, mark }) => !mark && !entry.lockedMarks.includes("present"))
    .map(({ entry }) => entry);
  const count = entries.length;

  async function markRemainingPresent() {
    const isConfirmed = await confirm({
      icon: "checkmark-done",
      title: t("attendance.bulk.confirmTitle", { count }),
      message: t("attendance.bulk.confirmMessage", { date: formatLongDate(date) }),
      confirmLabel: t("attendance.bulk.confirm"),
    });
    if (isConfirmed) await markWorkers(entries, date, "present");
  }

  if (count === 0) return <MarkCounts records={rows} />;
  return (
    <Button
      icon="checkmark-done"
      label={
        count === rows.length
          ? t("attendance.bulk.markAll", { count })
          : t("attendance.bulk.markOthers", { count })
      }
      onPress={markRemainingPresent}
    />
  );
}
