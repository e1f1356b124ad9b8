import { expect } from "@playwright/test";

/** The agent that the dev seed creates, so a test needs `isSeeded`. */
export const AGENT_PHONE = "9000000099";

/** Opens the console's `route` at desktop size and signs in through its form. */
export async function openConsole({ backend, openApp }, route = "/") {
  const page = await openApp(`${backend.url}/admin${route}`, { width: 1440, height: 900 });
  await page.getByLabel("Mobile number").fill(AGENT_PHONE);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("heading", { name: "Enter the code" })).toBeVisible();
  await page.getByLabel("Code").fill(await backend.readOtp(AGENT_PHONE));
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
  return page;
}

/** Books a new worker from today at ₹800, and marks today as a half day. */
export async function createHalfDayBooking(backend) {
  const seeker = await backend.createSeeker({ orgName: "Kale Constructions" });
  const worker = await backend.createWorker({ name: "Lata Gaikwad" });
  const booking = await backend.createBooking(seeker, worker, await backend.createJob(seeker));
  const markedAt = backend.getNow().toISOString();
  await seeker.put("/attendance", {
    marks: [{ bookingId: booking.id, date: backend.getDate(), mark: "half", markedAt }],
  });
  return { seeker, worker, booking };
}
