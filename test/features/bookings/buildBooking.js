import { addDays, getToday } from "@/utils/dates";

/** An active six-day booking on its third day, at the position of the fake location service. */
export default function buildBooking(fields) {
  return {
    id: "booking-1",
    jobId: "job-1",
    workerId: "worker-1",
    workerName: "Meena Devi",
    seekerId: "seeker-1",
    seekerName: "Patil Builders",
    siteId: "site-1",
    siteName: "Riverside Towers",
    siteAddress: "12 Station Road",
    siteLat: 18.5204,
    siteLng: 73.8567,
    isSitePositionConfirmed: true,
    teamId: null,
    teamName: null,
    isTeamLead: false,
    status: "active",
    role: "helper",
    ratePerDay: 80_000,
    startDate: addDays(getToday(), -2),
    endDate: addDays(getToday(), 3),
    completedAt: null,
    presentDays: 0,
    halfDays: 0,
    unmarkedDays: 0,
    earnedAmount: 0,
    paidAmount: 0,
    pendingAmount: 0,
    advanceAmount: 0,
    amountDue: 0,
    otherPartyPhone: "9000000001",
    actions: ["close"],
    ...fields,
  };
}
