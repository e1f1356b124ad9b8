import { fireEvent, screen } from "@testing-library/react-native";

import DeviceError from "@/services/DeviceError";
import { addDays, getToday } from "@/utils/dates";

import { failWithTimeout, reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildWorker } from "../../support/users";
import buildBooking from "../bookings/buildBooking";

const CHECK_IN_ROUTE = "POST /bookings/booking-1/check-in";

async function renderBooking({ bookingFields, todayAttendance = null, checkIn } = {}) {
  const booking = buildBooking(bookingFields);
  const schedule = {
    bookings: [booking],
    todayAttendance,
    checkInLimits: { maxDistanceMeters: 300, maxAccuracyMeters: 100 },
  };
  function storeCheckIn({ body }) {
    schedule.todayAttendance = { date: getToday(), mark: "present", checkInAt: body.capturedAt };
    return schedule.todayAttendance;
  }
  return renderApp("/bookings/booking-1", {
    user: buildWorker(),
    routes: {
      "GET /bookings/booking-1": booking,
      "GET /me/schedule": () => ({ ...schedule }),
      [CHECK_IN_ROUTE]: checkIn ?? storeCheckIn,
    },
  });
}

async function pressButton(name = "Check in at site") {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(10);
}

function buildFix(fields) {
  const capturedAt = new Date().toISOString();
  return { lat: 18.5204, lng: 73.8567, accuracyMeters: 10, isMocked: false, capturedAt, ...fields };
}

test("with location off, nothing is sent and the worker is told that the builder can mark the day", async () => {
  const { api, services } = await renderBooking();
  services.location.getCurrentFix.mockRejectedValue(new DeviceError("disabled"));

  await pressButton();

  expect(screen.getByText("The builder can also mark your day.")).toBeOnTheScreen();
  expect(api.getRequests(CHECK_IN_ROUTE)).toHaveLength(0);
  fireEvent.press(screen.getByText("Open Settings"));
  expect(services.location.openSettings).toHaveBeenCalledWith("disabled");
});

test("yesterday's cached fix at the site does not check in", async () => {
  const { api, services } = await renderBooking();
  const capturedAt = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString();
  services.location.getCurrentFix.mockResolvedValue(buildFix({ capturedAt }));

  await pressButton();

  expect(screen.getByText("The builder can also mark your day.")).toBeOnTheScreen();
  expect(api.getRequests(CHECK_IN_ROUTE)).toHaveLength(0);
});

test("a location timeout marks nothing and offers a retry that checks in", async () => {
  const { api, services } = await renderBooking();
  services.location.getCurrentFix.mockRejectedValueOnce(new DeviceError("timeout"));

  await pressButton();
  expect(screen.getByText("Could not find your location")).toBeOnTheScreen();
  expect(api.getRequests(CHECK_IN_ROUTE)).toHaveLength(0);

  await pressButton("Try again");
  expect(await screen.findByText("You are checked in")).toBeOnTheScreen();
});

test("the server's refusal is shown and is not queued", async () => {
  const message = "You are 2.4 km from the site.";
  await renderBooking({ checkIn: () => reply(422, { code: "check_in_too_far", message }) });

  await pressButton();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/Could not be sent/)).toBeNull();
});

test("an offline check-in is sent on reconnect with its capture time", async () => {
  const { api, services, setOnline } = await renderBooking();
  const fix = buildFix();
  services.location.getCurrentFix.mockResolvedValue(fix);
  await setOnline(false);

  await pressButton();
  expect(screen.getByText("Check-in saved on this phone")).toBeOnTheScreen();
  await advanceTime(5_000);
  await setOnline(true);

  expect(await screen.findByText("Present today")).toBeOnTheScreen();
  expect(api.getRequests(CHECK_IN_ROUTE).map(({ body }) => body)).toMatchObject([fix]);
});

test("a check-in that times out is queued", async () => {
  await renderBooking({ checkIn: failWithTimeout });

  await pressButton();

  expect(await screen.findByText("Check-in saved on this phone")).toBeOnTheScreen();
});

test.each([
  [{ lat: 18.5304 }, "You are 1.1 km from the site. Come within 300 m to check in."],
  [{ accuracyMeters: 150 }, "The GPS signal is weak. Step into the open and try again."],
])("offline, the fix %j is refused at once", async (fields, expectedMessage) => {
  const { services, setOnline } = await renderBooking();
  services.location.getCurrentFix.mockResolvedValue(buildFix(fields));
  await setOnline(false);

  await pressButton();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("an unconfirmed site position replaces the button with the reason", async () => {
  await renderBooking({ bookingFields: { isSitePositionConfirmed: false } });

  expect(await screen.findByText(/has not set the site's location/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in at site" })).toBeNull();
});

test("a cached check-in of yesterday does not hide today's button", async () => {
  await renderBooking({ todayAttendance: { date: addDays(getToday(), -1), mark: "present" } });

  expect(await screen.findByRole("button", { name: "Check in at site" })).toBeOnTheScreen();
});
