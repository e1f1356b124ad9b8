const FOUR_AND_A_HALF_DAYS = ["present", "present", "present", "present", "half"];

/** Hires each `{ worker, job, marks }` today, moves the clock on and marks the days from today. */
export async function createWorkedBookings(backend, seeker, hires) {
  const bookings = [];
  const days = [];
  for (const { worker, job, marks = FOUR_AND_A_HALF_DAYS } of hires) {
    const booking = await backend.createBooking(seeker, worker, job);
    bookings.push(booking);
    days.push(
      ...marks.map((mark, index) => ({
        bookingId: booking.id,
        date: backend.getDate(index),
        mark,
      })),
    );
  }
  const lastDate = days
    .map(({ date }) => date)
    .sort()
    .at(-1);
  await backend.setClock(`${lastDate}T23:00+05:30`);
  const markedAt = backend.getNow().toISOString();
  await seeker.put("/attendance", { marks: days.map((day) => ({ ...day, markedAt })) });
  return bookings;
}
