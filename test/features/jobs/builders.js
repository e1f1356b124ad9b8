import { fireEvent, screen } from "@testing-library/react-native";

import { addDays, getToday } from "@/utils/dates";

import { advanceTime } from "../../support/renderApp";

export const buildPage = (...items) => ({ items, nextCursor: null });

/** Presses the last match, which is the one in a dialog when one is open. */
export async function pressControl(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(50);
}

function buildSummary() {
  return {
    id: "job-1",
    siteId: "site-1",
    siteName: "Riverside Towers",
    role: "karigar",
    durationType: "weekly",
    slots: 8,
    slotsLeft: 3,
    startDate: addDays(getToday(), 1),
    endDate: addDays(getToday(), 6),
    ratePerDay: 95_000,
    status: "open",
    featured: false,
    isFairWage: true,
    lat: 18.52,
    lng: 73.87,
  };
}

export function buildFeedJob(fields) {
  return {
    ...buildSummary(),
    distanceKm: 2.4,
    matchScore: 0.9,
    seekerRating: 4.8,
    paysOnTime: false,
    hasApplied: false,
    ...fields,
  };
}

/** Returns the detail of a job as its seeker gets it. */
export function buildOwnJob(fields) {
  return {
    ...buildSummary(),
    description: "Brickwork.",
    bookedCount: 5,
    termsVersion: 2,
    dayCount: 6,
    totalPerWorker: 570_000,
    site: { address: "12 Station Road", pinCode: "411001", locality: "Pune" },
    seeker: {
      id: "seeker-1",
      name: "Patil Builders",
      seekerRating: 4.8,
      ratingCount: 126,
      onTimePercent: 96,
      paysOnTime: true,
    },
    actions: ["repost", "edit", "close", "cancel", "invite", "feature"],
    distanceKm: null,
    workerView: null,
    applicationCounts: { pending: 0, accepted: 5, rejected: 0, withdrawn: 0 },
    ...fields,
  };
}

/** Returns the detail of a job as a worker gets it. */
export function buildWorkerJob({ workerView, ...fields } = {}) {
  return buildOwnJob({
    actions: ["apply"],
    distanceKm: 2.4,
    applicationCounts: null,
    workerView: {
      applicationId: null,
      applicationStatus: null,
      bookingId: null,
      isInvited: false,
      hasOverlap: false,
      ...workerView,
    },
    ...fields,
  });
}
