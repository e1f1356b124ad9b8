import { screen } from "@testing-library/react-native";

import { reply } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";
import { buildOwnJob, buildPage, pressControl } from "../jobs/builders";

const ACCEPT_ROUTE = "POST /applications/application-1/accept";
const LIST_ROUTE = "GET /jobs/job-1/applications";

function buildApplicant(fields) {
  return {
    id: "application-1",
    jobId: "job-1",
    workerId: "worker-1",
    status: "pending",
    name: "Suresh Yadav",
    skill: "karigar",
    isSkillMatch: true,
    verification: "verified",
    isPriority: false,
    level: "worker",
    mRating: 4.9,
    ratingCount: 31,
    experienceYears: 9,
    completedDays: 412,
    dailyRate: 95_000,
    distanceKm: 1.8,
    workedForYouCount: 0,
    hasOverlap: false,
    bookingId: null,
    bookingStatus: null,
    ...fields,
  };
}

function renderApplicants(routes) {
  return renderApp("/jobs/job-1/applicants", {
    user: buildSeeker(),
    routes: {
      "GET /jobs/job-1": buildOwnJob(),
      [LIST_ROUTE]: buildPage(buildApplicant()),
      ...routes,
    },
  });
}

test("applicants of other skills come under one heading", async () => {
  const otherSkill = { skill: "helper", isSkillMatch: false };
  await renderApplicants({
    [LIST_ROUTE]: buildPage(
      buildApplicant(),
      buildApplicant({ id: "application-2", name: "Lata More", ...otherSkill }),
      buildApplicant({ id: "application-3", name: "Meena Devi", ...otherSkill }),
    ),
  });

  const texts = await screen.findAllByText(/Suresh Yadav|Other skills|Lata More|Meena Devi/);

  expect(texts.map((text) => text.props.children)).toEqual([
    "Suresh Yadav",
    "Other skills",
    "Lata More",
    "Meena Devi",
  ]);
});

test("a hired worker's card omits the rate that they asked", async () => {
  const booking = { status: "accepted", bookingId: "booking-1", bookingStatus: "upcoming" };
  await renderApplicants({ [LIST_ROUTE]: buildPage(buildApplicant(booking)) });

  await screen.findByText("Suresh Yadav");

  expect(screen.queryByText("Asks")).toBeNull();
});

test("an accepted applicant is announced and leaves the list", async () => {
  const { api } = await renderApplicants({ [ACCEPT_ROUTE]: { id: "booking-1" } });
  await screen.findByText("Suresh Yadav");
  api.routes[LIST_ROUTE] = buildPage();

  await pressControl("Accept");

  expect(await screen.findByText("Suresh Yadav is hired")).toBeOnTheScreen();
  expect(await screen.findByText("No new applicants")).toBeOnTheScreen();
});

test("an overlap blocks the hire with the server's message", async () => {
  const message = "The dates overlap: this worker is already booked from 1 Mar to 5 Mar.";
  await renderApplicants({ [ACCEPT_ROUTE]: reply(409, { code: "booking_overlap", message }) });

  await pressControl("Accept");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText("Suresh Yadav is hired")).toBeNull();
});
