import { screen } from "@testing-library/react-native";

import { reply } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildWorker } from "../../support/users";
import { buildWorkerJob, pressControl } from "../jobs/builders";

const APPLY_ROUTE = "POST /jobs/job-1/applications";
const UNVERIFIED = reply(403, { code: "verification_pending", message: "Verification pending" });

function renderJob(jobFields, routes, user = buildWorker()) {
  return renderApp("/jobs/job-1", {
    user,
    routes: { "GET /jobs/job-1": buildWorkerJob(jobFields), ...routes },
  });
}

test("Pre-book applies on the terms shown and confirms it", async () => {
  const { api } = await renderJob({ actions: ["prebook"] }, { [APPLY_ROUTE]: { kind: "prebook" } });

  await pressControl("Pre-book");

  expect(api.getRequests(APPLY_ROUTE)[0].body.termsVersion).toBe(2);
  expect(await screen.findByText("Pre-booking request sent")).toBeOnTheScreen();
});

test("an unverified worker who taps Apply is shown Verification pending", async () => {
  const user = buildWorker({ workerProfile: { verification: "pending" } });
  await renderJob({}, { [APPLY_ROUTE]: UNVERIFIED }, user);

  await pressControl("Apply");

  expect(await screen.findByText("Verification pending")).toBeOnTheScreen();
  expect(screen.getByText(/We are checking your ID/)).toBeOnTheScreen();
});

test("a worker with no ID photo is led from Apply to sending one", async () => {
  const user = buildWorker({ workerProfile: { verification: "pending", hasIdPhoto: false } });
  const { getPathname } = await renderJob({}, { [APPLY_ROUTE]: UNVERIFIED }, user);

  await pressControl("Apply");
  await pressControl("Send ID photo");

  expect(getPathname()).toBe("/profile/id-photo");
});

test("a pending application is withdrawn after a question", async () => {
  const route = "POST /applications/application-1/withdraw";
  const workerView = { applicationId: "application-1", applicationStatus: "pending" };
  const { api } = await renderJob({ actions: ["withdraw"], workerView }, { [route]: {} });

  await pressControl("Withdraw");
  expect(api.getRequests(route)).toHaveLength(0);

  await pressControl("Withdraw");
  expect(await screen.findByText("Application withdrawn")).toBeOnTheScreen();
});

test.each([
  [{ status: "filled", actions: [] }, "All slots of this job are filled."],
  [{ status: "cancelled", actions: [] }, "This job is closed."],
  [{ actions: [], workerView: { bookingId: "booking-1" } }, "You were hired for this job."],
  [{ workerView: { hasOverlap: true } }, /You have another booking on these dates/],
])("the job %j tells the worker %s", async (fields, message) => {
  await renderJob(fields);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
