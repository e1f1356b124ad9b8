import { router, useLocalSearchParams } from "expo-router";

import { RosterScreen } from "@/features/attendance";

export default function AttendanceRoute() {
  const { siteId, date } = useLocalSearchParams();
  return <RosterScreen siteId={siteId} date={date} onChange={router.setParams} />;
}
