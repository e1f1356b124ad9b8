import { useTranslation } from "react-i18next";

import MetaItem from "@/components/MetaItem";
import useIsOnline from "@/hooks/useIsOnline";
import { formatTime } from "@/utils/dates";
import { formatDistance } from "@/utils/distance";

export function CheckInEvidence({ record: { checkInAt, checkInDistanceMeters } }) {
  const { t } = useTranslation();
  const label = [
    t("attendance.checkedInAt", { time: formatTime(checkInAt) }),
    checkInDistanceMeters === null ? null : formatDistance(checkInDistanceMeters / 1000),
  ]
    .filter(Boolean)
    .join(" · ");
  return <MetaItem icon="location" iconColor="success" label={label} />;
}

export function QueuedStatus() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const label = isOnline ? t("offline.status.sending") : t("attendance.willSend");
  return <MetaItem icon="time-outline" label={label} />;
}
