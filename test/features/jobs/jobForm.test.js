import { fireEvent, screen } from "@testing-library/react-native";

import { addDays, getToday } from "@/utils/dates";

import { failWithTimeout, reply } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";
import { buildOwnJob, buildPage, pressControl } from "./builders";

const REFERENCE_RATES = { helper: 56_500, karigar: 79_400 };

function renderForm(url, routes) {
  return renderApp(url, {
    user: buildSeeker(),
    routes: {
      "GET /sites": buildPage({ id: "site-1", name: "Riverside Towers", locality: "Pune" }),
      "GET /jobs/job-1": buildOwnJob(),
      "POST /jobs": buildOwnJob(),
      "GET /wage-guide": ({ params: { role } }) => ({
        referenceRate: REFERENCE_RATES[role],
        referenceDate: "2026-10-01",
        localRates: { low: 85_000, high: 100_000 },
        suggestedRate: REFERENCE_RATES[role],
      }),
      ...routes,
    },
  });
}

async function typeRate(text) {
  await screen.findByDisplayValue("565");
  fireEvent.changeText(screen.getByLabelText("Rate per day"), text);
}

test("the defaults post a one-day job for tomorrow at the suggested rate", async () => {
  const { api, getPathname } = await renderForm("/jobs/new");
  await screen.findByDisplayValue("565");

  await pressControl("Post job");

  const tomorrow = addDays(getToday(), 1);
  expect(api.getRequests("POST /jobs")[0].body).toMatchObject({
    siteId: "site-1",
    startDate: tomorrow,
    endDate: tomorrow,
    ratePerDay: 56_500,
  });
  expect(getPathname()).toBe("/jobs/job-1");
});

test("the suggested rate follows the skill", async () => {
  await renderForm("/jobs/new");

  await pressControl("Karigar", "radio");

  expect(await screen.findByDisplayValue("794")).toBeOnTheScreen();
});

test("a typed rate survives a change of skill, with a warning when it is low", async () => {
  await renderForm("/jobs/new");
  await typeRate("600");

  await pressControl("Karigar", "radio");

  expect(await screen.findByText("Below the fair wage")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("600")).toBeOnTheScreen();
});

test("total wages multiply the workers, the days and the rate", async () => {
  await renderForm("/jobs/new");
  await typeRate("950");

  await pressControl("Increase: Workers");
  await pressControl("Weekly", "tab");

  expect(screen.getByText("2 × 6 days × ₹950")).toBeOnTheScreen();
  expect(screen.getByText("₹11,400")).toBeOnTheScreen();
});

test("a refused rate shows its message and keeps the input", async () => {
  const message = "Enter a daily rate from ₹100 to ₹20,000.";
  await renderForm("/jobs/new", {
    "POST /jobs": reply(422, { code: "invalid_input", message, fields: { ratePerDay: message } }),
  });
  await typeRate("50");

  await pressControl("Post job");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("50")).toBeOnTheScreen();
});

test("a post repeated after a timeout keeps its id", async () => {
  const { api } = await renderForm("/jobs/new", { "POST /jobs": failWithTimeout });
  await screen.findByDisplayValue("565");

  await pressControl("Post job");
  await pressControl("Post job");

  const [first, second] = api.getRequests("POST /jobs");
  expect(second.body.id).toBe(first.body.id);
});

test("a repost keeps the terms and the length, and starts tomorrow", async () => {
  const { api } = await renderForm("/jobs/new?repostOf=job-1", {
    "GET /jobs/job-1": buildOwnJob({ startDate: "2026-01-05", endDate: "2026-01-07" }),
  });

  await pressControl("Post job");

  expect(api.getRequests("POST /jobs")[0].body).toMatchObject({
    ratePerDay: 95_000,
    startDate: addDays(getToday(), 1),
    endDate: addDays(getToday(), 3),
  });
});

test("an edit that would withdraw applications is not forced when the seeker goes back", async () => {
  const message = "2 workers applied on the old terms.";
  const { api } = await renderForm("/jobs/job-1/edit", {
    "PATCH /jobs/job-1": reply(409, { code: "edit_withdraws_applications", message }),
  });
  await pressControl("Save");
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressControl("Go back");

  const requests = api.getRequests("PATCH /jobs/job-1");
  expect(requests.map(({ body }) => body.keepApplications)).toEqual([true]);
});
