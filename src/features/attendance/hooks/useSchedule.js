import { useQuery } from "@tanstack/react-query";

import attendanceApi from "../api/attendanceApi";
import { SCHEDULE_KEY } from "../lib/cache";
import useToday from "./useToday";

/** The worker's next bookings. Dates decide, not `status`, since the cache can be days old. */
export default function useSchedule() {
  const today = useToday();
  const { data } = useQuery({ queryKey: SCHEDULE_KEY, queryFn: attendanceApi.getSchedule });
  const bookings = data?.bookings ?? [];

  return {
    today,
    todayBooking: bookings.find(({ startDate, endDate }) => startDate <= today && today <= endDate),
    todayAttendance: data?.todayAttendance?.date === today ? data.todayAttendance : null,
    upcomingBookings: bookings.filter(({ startDate }) => today < startDate),
    checkInLimits: data?.checkInLimits,
  };
}
