import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { invalidateTopics } from "@/api/queryClient";
import Avatar from "@/components/Avatar";
import { addDays, getToday } from "@/utils/dates";
import { synchronizeClock } from "@/utils/serverClock";

import renderApp, { advanceTime } from "../../support/renderApp";
import getSocketServer from "../../support/socketServer";
import { buildSeeker } from "../../support/users";

// Every row renders one avatar, so its calls count the renders of the rows.
jest.mock("@/components/Avatar", () => ({ __esModule: true, default: jest.fn(() => null) }));

const SITES = [
  { id: "site-1", name: "Riverside Towers", isPositionConfirmed: true },
  { id: "site-2", name: "Kothrud Heights", isPositionConfirmed: true },
];

function buildEntry(workerName, fields) {
  return {
    bookingId: `booking-${workerName}`,
    workerName,
    siteId: "site-1",
    teamId: null,
    teamName: null,
    isTeamLead: false,
    mark: null,
    checkInAt: null,
    checkInDistanceMeters: null,
    lockedMarks: [],
    ...fields,
  };
}

/** `overrides` replace the result of a mark by booking id. */
function renderRoster(entries, { query = "", overrides = {} } = {}) {
  function applyMark({ bookingId, date, mark }) {
    const result = { bookingId, date, mark, status: "applied", ...overrides[bookingId] };
    entries.find((entry) => entry.bookingId === bookingId).mark = result.mark;
    return result;
  }
  return renderApp(`/seeker/attendance${query}`, {
    user: buildSeeker(),
    routes: {
      "GET /attendance": () => ({ sites: SITES, entries: entries.map((entry) => ({ ...entry })) }),
      "PUT /attendance": ({ body }) => ({ results: body.marks.map(applyMark) }),
    },
  });
}

function getMarkButton(workerName, name) {
  return within(screen.getByLabelText(workerName)).getByRole("radio", { name });
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(10);
}

async function confirmBulkMark(name) {
  await pressElement(screen.getByRole("button", { name }));
  await pressElement(screen.getByRole("button", { name: "Mark present" }));
}

function listSentMarks(api) {
  return api.getRequests("PUT /attendance").map(({ body }) => body.marks);
}

afterEach(() => act(() => synchronizeClock(new Date().toUTCString())));

test("marking one worker renders only that row again", async () => {
  await renderRoster(["Anil", "Bina", "Chandu"].map((name) => buildEntry(name)));
  Avatar.mockClear();

  await pressElement(getMarkButton("Bina", "Half"));

  expect(getMarkButton("Bina", "Half")).toBeChecked();
  expect(new Set(Avatar.mock.calls.map(([{ name }]) => name))).toEqual(new Set(["Bina"]));
});

test("the remaining workers of the chosen site are marked in one request", async () => {
  const { api } = await renderRoster(
    [
      buildEntry("Anil", { mark: "absent" }),
      buildEntry("Bina"),
      buildEntry("Chandu"),
      buildEntry("Dev", { siteId: "site-2" }),
    ],
    { query: "?siteId=site-1" },
  );

  await confirmBulkMark("Mark the other 2 present");

  expect(listSentMarks(api)).toMatchObject([
    [
      { bookingId: "booking-Bina", mark: "present", date: getToday() },
      { bookingId: "booking-Chandu", mark: "present", date: getToday() },
    ],
  ]);
  expect(screen.getByText("3 of 3 marked")).toBeOnTheScreen();
});

test("choosing a team narrows the list and the bulk mark to it", async () => {
  await renderRoster([
    buildEntry("Anil", { teamId: "team-1", teamName: "Masonry" }),
    buildEntry("Bina"),
  ]);
  expect(screen.getByText("Unassigned")).toBeOnTheScreen();

  await pressElement(screen.getByRole("checkbox", { name: "Masonry" }));

  expect(screen.queryByText("Bina")).toBeNull();
  expect(screen.getByRole("button", { name: "Mark 1 present" })).toBeOnTheScreen();
});

test("a rejected mark shows the server's reason on its row while the others are saved", async () => {
  const rejection = { status: "rejected", mark: null, code: "booking_cancelled", message: "Gone." };
  await renderRoster([buildEntry("Anil"), buildEntry("Bina")], {
    overrides: { "booking-Bina": rejection },
  });

  await confirmBulkMark("Mark all 2 present");

  expect(screen.getAllByText("Gone.")).toHaveLength(1);
  expect(getMarkButton("Anil", "Present")).toBeChecked();
  expect(getMarkButton("Bina", "Present")).not.toBeChecked();
});

test("a superseded mark gives way to the newer one and says so", async () => {
  await renderRoster([buildEntry("Anil")], {
    overrides: { "booking-Anil": { status: "superseded", mark: "half" } },
  });

  await pressElement(getMarkButton("Anil", "Present"));

  expect(getMarkButton("Anil", "Half")).toBeChecked();
  expect(await screen.findByText(/A newer mark was already saved/)).toBeOnTheScreen();
});

test("a locked mark is explained and not sent", async () => {
  const { api } = await renderRoster([
    buildEntry("Anil", { mark: "present", lockedMarks: ["half", "absent"] }),
  ]);

  await pressElement(getMarkButton("Anil", "Absent"));

  expect(await screen.findByText(/too late to change this day/)).toBeOnTheScreen();
  expect(listSentMarks(api)).toEqual([]);
});

test("a mark goes to the date that was picked", async () => {
  const { api } = await renderRoster([buildEntry("Anil")]);
  const date = addDays(getToday(), -10);

  await pressElement(screen.getByRole("button", { name: "Choose a date" }));
  fireEvent.changeText(screen.getByTestId("date-picker"), date);
  await advanceTime(10);
  await pressElement(getMarkButton("Anil", "Present"));

  expect(listSentMarks(api)).toMatchObject([[{ date }]]);
});

test.each(["2099-01-01", "2020-02-31", "soon"])(
  "the date %s in a link opens today",
  async (date) => {
    const { api } = await renderRoster([buildEntry("Anil")], { query: `?date=${date}` });

    await pressElement(getMarkButton("Anil", "Present"));

    expect(listSentMarks(api)).toMatchObject([[{ date: getToday() }]]);
  },
);

test("a run of marks and their socket events download the roster once", async () => {
  const names = ["Anil", "Bina", "Chandu"];
  const { api } = await renderRoster(names.map((name) => buildEntry(name)));
  const server = getSocketServer();
  await server.accept();
  api.requests.length = 0;

  for (const name of names) {
    await pressElement(getMarkButton(name, "Present"));
    await server.emit("data:changed", { topics: ["attendance"] });
    await advanceTime(1_000);
  }
  await advanceTime(5_000);

  expect(api.getRequests("GET /attendance")).toHaveLength(1);
});

test("on a phone with a wrong date, a mark goes to the server's date", async () => {
  const { api } = await renderRoster([buildEntry("Anil")]);
  api.responseHeaders = { date: "Mon, 02 Mar 2020 04:00:00 GMT" };
  await act(() => invalidateTopics(["attendance"]));
  await advanceTime(10);

  await pressElement(getMarkButton("Anil", "Present"));

  expect(listSentMarks(api)).toMatchObject([[{ date: "2020-03-02" }]]);
});
