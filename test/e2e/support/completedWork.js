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

/** Resolves to a worker who has just completed 100 days with five stars. */
export async function createSupervisor(backend) {
  const seeker = await backend.createSeeker();
  const worker = await backend.createWorker();
  // In two bookings, with a new sign-in between them, because a session lasts 90 days.
  const [booking] = await completeWork(backend, seeker, [worker], 50);
  await seeker.post(`/bookings/${booking.id}/ratings`, { stars: 5 });
  const renewedWorker = await backend.signIn(worker.phone);
  await completeWork(backend, await backend.signIn(seeker.phone), [renewedWorker], 50);
  return renewedWorker;
}
