import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import DeviceError from "@/services/DeviceError";

import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";

const FIX = { lat: 18.53, lng: 73.87, accuracyMeters: 20 };
const PLACE = { pinCode: "411001", locality: "Pune", district: "Pune", state: "Maharashtra" };
const SITE = {
  id: "s1",
  name: "Riverside Towers",
  address: "12 Station Road",
  pinCode: "411001",
  lat: 18.52,
  lng: 73.86,
  isPositionConfirmed: true,
};

function renderForm(route) {
  return renderApp(route, {
    user: buildSeeker(),
    routes: {
      "GET /pin-codes/411001": { ...PLACE, lat: 18.5, lng: 73.8 },
      "GET /pin-codes/nearest": { ...PLACE, pinCode: "411038", ...FIX },
      "GET /sites/s1": SITE,
      // A request that stays in flight keeps the form on screen.
      "POST /sites": () => new Promise(() => {}),
      "PATCH /sites/s1": () => new Promise(() => {}),
    },
  });
}

async function saveAndGetBody(api, route) {
  fireEvent.press(screen.getByRole("button", { name: "Save site" }));
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0].body;
}

async function pressAtSite() {
  fireEvent.press(await screen.findByRole("button", { name: "I am at the site" }));
}

test("the PIN code's own point is never sent as the site's position", async () => {
  const { api } = await renderForm("/sites/new");
  await screen.findByText("Pune, Maharashtra");

  expect(await saveAndGetBody(api, "POST /sites")).not.toHaveProperty("lat");
});

test("a GPS fix survives a later change of PIN code", async () => {
  const { api, services } = await renderForm("/sites/new");
  services.location.getCurrentFix.mockResolvedValue(FIX);
  await pressAtSite();
  await screen.findByText(/^Location set/);

  fireEvent.changeText(screen.getByLabelText("PIN code"), "411014");

  expect(await saveAndGetBody(api, "POST /sites")).toMatchObject({ lat: FIX.lat, lng: FIX.lng });
});

test("a GPS fix replaces a new site's default PIN code with the nearest one", async () => {
  const { services } = await renderForm("/sites/new");
  services.location.getCurrentFix.mockResolvedValue(FIX);

  await pressAtSite();

  expect(await screen.findByDisplayValue("411038")).toBeOnTheScreen();
});

test("a GPS fix keeps a PIN code that was typed", async () => {
  const { api, services } = await renderForm("/sites/new");
  services.location.getCurrentFix.mockResolvedValue(FIX);
  fireEvent.changeText(await screen.findByLabelText("PIN code"), "411014");

  await pressAtSite();
  await screen.findByText(/^Location set/);

  expect(await saveAndGetBody(api, "POST /sites")).toMatchObject({ pinCode: "411014" });
});

test("a saved pin lapses when the PIN code changes", async () => {
  const { api } = await renderForm("/sites/s1/edit");
  await screen.findByText(/^Location set/);

  fireEvent.changeText(screen.getByLabelText("PIN code"), "411014");

  expect(await saveAndGetBody(api, "PATCH /sites/s1")).not.toHaveProperty("lat");
});

test("a coarse GPS fix confirms nothing and says why", async () => {
  const { services } = await renderForm("/sites/new");
  services.location.getCurrentFix.mockResolvedValue({ ...FIX, accuracyMeters: 800 });

  await pressAtSite();

  expect(await screen.findByText(/GPS signal is weak/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Location set/)).toBeNull();
});

test("a blocked location permission offers Settings", async () => {
  const { services } = await renderForm("/sites/new");
  services.location.getCurrentFix.mockRejectedValue(new DeviceError("blocked"));

  await pressAtSite();
  fireEvent.press(await screen.findByText("Open Settings"));

  expect(services.location.openSettings).toHaveBeenCalledWith("blocked");
});
