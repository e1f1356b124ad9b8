/**
 * Books each of `workers` on a new job for `dayCount` days from today, marks every day present
 * and moves the clock to the morning after. Resolves to the completed bookings.
 */
export default async function completeWork(backend, seeker, workers, dayCount) {
  const dates = Array.from({ length: dayCount + 1 }, (_, index) => backend.getDate(index));
  const nextDate = dates.pop();
  const job = await backend.createJob(seeker, { slots: workers.length, endDate: dates.at(-1) });
  const bookings = [];
  for (const worker of workers) bookings.push(await backend.createBooking(seeker, worker, job));

  await backend.setClock(`${nextDate}T10:00+05:30`);
  const markedAt = backend.getNow().toISOString();
  const marks = bookings.flatMap(({ id }) =>
    dates.map((date) => ({ bookingId: id, date, mark: "present", markedAt })),
  );
  await seeker.put("/attendance", { marks });
  return bookings;
}
