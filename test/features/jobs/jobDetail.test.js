import { screen } from "@testing-library/react-native";

import renderApp from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";
import { buildOwnJob, buildWorkerJob, pressControl } from "./builders";

function renderJob(user, job, routes) {
  return renderApp("/jobs/job-1", { user, routes: { "GET /jobs/job-1": job, ...routes } });
}

test("Share sends the terms with a link to the job", async () => {
  const { services } = await renderJob(buildWorker(), buildWorkerJob());

  await pressControl("Share");

  expect(services.files.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Karigar needed at Riverside Towers.*₹950.*\n\w+:\/\/jobs\/job-1$/),
  );
});

test("Listen reads the pay, the length and the description", async () => {
  const { services } = await renderJob(buildWorker(), buildWorkerJob());

  await pressControl("Listen");

  expect(services.speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/₹950 a day.*6 days of work\. Brickwork\.$/),
    "en",
  );
});

test("cancelling a job asks first", async () => {
  const { api } = await renderJob(buildSeeker(), buildOwnJob(), {
    "POST /jobs/job-1/cancel": buildOwnJob({ status: "cancelled" }),
  });

  await pressControl("Cancel job");
  expect(api.getRequests("POST /jobs/job-1/cancel")).toHaveLength(0);

  await pressControl("Cancel job");
  expect(api.getRequests("POST /jobs/job-1/cancel")).toHaveLength(1);
});

test("a closed job can only be posted again", async () => {
  await renderJob(buildSeeker(), buildOwnJob({ status: "closed", actions: ["repost"] }));

  expect(await screen.findByRole("button", { name: "Post again" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Edit|Stop hiring|Cancel job|Share/ })).toBeNull();
});
