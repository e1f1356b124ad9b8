import { fireEvent, screen } from "@testing-library/react-native";

import DeviceError from "@/services/DeviceError";

import { failWithTimeout, reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildWorker } from "../../support/users";

const SAVE_ROUTE = "PUT /me/worker-profile";
const PLACE = { pinCode: "411001", locality: "Pune City", district: "Pune", state: "Maharashtra" };
const user = buildWorker();
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

function renderProfile(routes) {
  return renderApp("/profile", { user, routes: { "GET /pin-codes/411001": PLACE, ...routes } });
}

describe("saving the profile", () => {
  test("sends the edited values once, however fast Save is tapped", async () => {
    const { api } = await renderProfile({ [SAVE_ROUTE]: user });
    fireEvent.changeText(screen.getByLabelText("Your rate per day"), "1,200");
    fireEvent.changeText(screen.getByLabelText("UPI ID (optional)"), "meena@upi");

    pressButton("Save");
    pressButton("Save");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
    expect(api.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { name: "Meena Devi", dailyRate: 120_000, upiId: "meena@upi", pinCode: "411001" } },
    ]);
  });

  test("is blocked offline, with the reason", async () => {
    const { api, setOnline } = await renderProfile();
    await setOnline(false);

    pressButton("Save");
    expect(await screen.findByText("You need internet for this.")).toBeOnTheScreen();
    await setOnline(true);

    expect(api.getRequests(SAVE_ROUTE)).toEqual([]);
  });

  test("offers a retry after a timeout", async () => {
    const { api } = await renderProfile({ [SAVE_ROUTE]: failWithTimeout });
    pressButton("Save");
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    api.routes[SAVE_ROUTE] = user;

    fireEvent.press(retryButton);

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
  });

  test("shows the server's message for a refusal that names no field", async () => {
    await renderProfile({
      [SAVE_ROUTE]: reply(409, { code: "role_taken", message: "Not allowed." }),
    });

    pressButton("Save");

    expect(await screen.findByText("Not allowed.")).toBeOnTheScreen();
  });
});

test("a verified worker is warned before changing the name", async () => {
  await renderProfile();

  fireEvent.changeText(screen.getByLabelText("Your name"), "Meena Kumari");

  expect(await screen.findByText(/we check your ID again/)).toBeOnTheScreen();
});

test("with location off, the PIN field offers Settings and keeps its value", async () => {
  const { services } = await renderProfile();
  services.location.getCurrentFix.mockRejectedValue(new DeviceError("disabled"));

  pressButton("Use my location");
  fireEvent.press(await screen.findByText("Open Settings"));

  expect(services.location.openSettings).toHaveBeenCalledWith("disabled");
  expect(screen.getByText("Pune City, Pune, Maharashtra")).toBeOnTheScreen();
});

test("the app's language is sent to the server when they differ", async () => {
  const routes = {
    "PATCH /me": buildWorker({ language: "hi" }),
    "GET /me": buildWorker({ language: "hi" }),
  };

  const { api } = await renderApp("/profile", { user, language: "hi", routes });

  expect(api.getRequests("PATCH /me")[0].body).toEqual({ language: "hi" });
});

test("a rejected worker sees the reason and sends a new photo, which then leaves the phone", async () => {
  const { api, services } = await renderApp("/profile/id-photo", {
    user: buildWorker({
      workerProfile: { verification: "rejected", rejectionReason: "unreadable" },
    }),
    routes: { "PUT /me/id-photo": buildWorker({ workerProfile: { verification: "pending" } }) },
  });
  expect(screen.getByText(/The photo is not clear/)).toBeOnTheScreen();

  pressButton("Camera");
  fireEvent.press(await screen.findByRole("button", { name: "Send for checking" }));
  await screen.findByText("Photo sent for checking");
  await advanceTime(1_000);

  expect(api.getRequests("PUT /me/id-photo")).toHaveLength(1);
  expect(services.photos.deletePhoto).toHaveBeenCalledWith("photo.jpg");
});

test("a blocked camera offers Settings", async () => {
  const { services } = await renderApp("/profile/id-photo", { user });
  services.photos.pickPhoto.mockRejectedValue(new DeviceError("blocked"));

  pressButton("Camera");
  fireEvent.press(await screen.findByText("Open Settings"));

  expect(services.openSettings).toHaveBeenCalled();
});
