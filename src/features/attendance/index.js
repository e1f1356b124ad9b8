export { default as CalendarScreen } from "./components/CalendarScreen";
export { default as CheckInPanel } from "./components/CheckInPanel";
export { default as RosterScreen } from "./components/RosterScreen";
export { useRosterPrefetch } from "./hooks/useRoster";
export { default as useSchedule } from "./hooks/useSchedule";
export { findScheduledBooking, SCHEDULE_KEY } from "./lib/cache";
export { MARK_STYLES } from "./lib/marks";
export { attendanceQueueHandlers } from "./lib/queueHandlers";
