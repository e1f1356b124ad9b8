import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

// The server compares `sentAt` with its own time to correct a wrong phone clock.
const addSentAt = (body) => ({ ...body, sentAt: new Date().toISOString() });

const attendanceApi = {
  /** @returns {Promise<Schemas["RosterResponse"]>} */
  getRoster: async (date) => (await client.get("/attendance", { params: { date } })).data,

  /**
   * @param {Schemas["MarkRequest"][]} marks
   * @returns {Promise<Schemas["MarksResponse"]>}
   */
  putMarks: async (marks) => (await client.put("/attendance", addSentAt({ marks }))).data,

  /** @returns {Promise<Schemas["CalendarResponse"]>} */
  getCalendar: async (bookingId, month) =>
    (await client.get(`/bookings/${bookingId}/attendance`, { params: { month } })).data,

  /**
   * @param {Schemas["CheckInRequest"]} fix
   * @returns {Promise<Schemas["DayRecord"]>}
   */
  checkIn: async (bookingId, fix) =>
    (await client.post(`/bookings/${bookingId}/check-in`, addSentAt(fix))).data,

  /** @returns {Promise<Schemas["ScheduleResponse"]>} */
  getSchedule: async () => (await client.get("/me/schedule")).data,
};

export default attendanceApi;
