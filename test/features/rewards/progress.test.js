import { fireEvent, screen } from "@testing-library/react-native";
import fc from "fast-check";

import { ACHIEVEMENT_STYLES, selectHighlights } from "@/features/rewards/lib/achievements";
import { formatRating } from "@/features/rewards/lib/ladder";

import renderApp, { advanceTime } from "../../support/renderApp";
import { buildWorker } from "../../support/users";

const KINDS = Object.keys(ACHIEVEMENT_STYLES);
const REQUIREMENTS = [
  { level: "worker", minDays: 0, minRating: 0 },
  { level: "supervisor", minDays: 100, minRating: 4.2 },
  { level: "manager", minDays: 300, minRating: 4.4, needsTeamLed: true },
  { level: "ceo", minDays: 1000, minRating: 4.6 },
];

function buildProgress({ level = "worker", completedDays = 82, mRating = 4.6 } = {}) {
  const levelIndex = REQUIREMENTS.findIndex((step) => step.level === level);
  return {
    level,
    mRating,
    completedDays,
    ratingCount: 12,
    completedJobCount: 9,
    hasLedTeam: false,
    ladder: REQUIREMENTS.map((step, index) => ({
      ...step,
      isReached: index <= levelIndex,
      missingDays: Math.max(step.minDays - completedDays, 0),
      isRatingMet: mRating >= step.minRating,
    })),
    monthlyEarnings: [
      { month: "2026-12-01", amount: 2_100_000 },
      { month: "2027-01-01", amount: 1_485_000 },
    ],
    amountDue: 180_000,
    wallet: { balance: 118_400, nextBonus: { amount: 20_000, missingDays: 18, minRating: 4 } },
    achievements: KINDS.map((kind) => ({ kind, value: 0, target: 1, isUnlocked: false })),
    recentWork: [],
  };
}

function renderProgress(standing) {
  return renderApp("/worker/progress", {
    user: buildWorker(),
    routes: { "GET /me/progress": buildProgress(standing) },
  });
}

test.each([
  [{}, "18 more days to reach Supervisor"],
  [{ completedDays: 120, mRating: 4 }, "Get a rating of 4.2 to reach Supervisor"],
  [{ level: "supervisor", completedDays: 300 }, "Lead a team to reach Manager"],
  [{ level: "ceo", completedDays: 1000 }, "You have reached the top"],
])("the hero names what is missing at %j", async (standing, expected) => {
  await renderProgress(standing);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("pressing a month shows its earnings", async () => {
  await renderProgress();

  fireEvent.press(await screen.findByRole("radio", { name: "December: ₹21,000" }));

  expect(screen.getByText("Earned in December")).toBeOnTheScreen();
  expect(screen.getByText("₹21,000")).toBeOnTheScreen();
});

test("a new level is celebrated until the worker closes the moment", async () => {
  await renderProgress({ level: "supervisor", completedDays: 100 });
  expect(await screen.findByText("New level: Supervisor")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(screen.queryByText("New level: Supervisor")).toBeNull();
});

test("the first level is not celebrated", async () => {
  await renderProgress();
  await screen.findByText("Career ladder");

  expect(screen.queryByText(/New level/)).toBeNull();
});

test("the work record is shared as a PDF", async () => {
  const { services } = await renderProgress();

  fireEvent.press(await screen.findByRole("button", { name: "Share work record" }));
  await advanceTime(1);

  expect(services.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: "http://api.test/me/work-record.pdf" }),
  );
});

test("a shown rating meets a threshold exactly when the true mean does", () => {
  const stars = fc.array(fc.integer({ min: 4, max: 5 }), { minLength: 1, maxLength: 300 });
  const property = fc.property(stars, fc.constantFrom(4.2, 4.4, 4.6), (values, minRating) => {
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    expect(Number(formatRating(mean, minRating)) >= minRating).toBe(mean >= minRating);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("highlights fill the row and include a locked achievement while there is one", () => {
  const flags = fc.array(fc.boolean(), { minLength: KINDS.length, maxLength: KINDS.length });
  const hasLocked = (achievements) => achievements.some(({ isUnlocked }) => !isUnlocked);
  const property = fc.property(flags, (values) => {
    const achievements = values.map((isUnlocked) => ({ isUnlocked, value: 0, target: 1 }));
    const highlights = selectHighlights(achievements, 4);
    expect([highlights.length, hasLocked(highlights)]).toEqual([4, hasLocked(achievements)]);
  });

  fc.assert(property, { seed: 1 });
});
