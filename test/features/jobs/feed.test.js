import { fireEvent, screen } from "@testing-library/react-native";

import { reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildWorker } from "../../support/users";
import { buildFeedJob, buildPage, pressControl } from "./builders";

const PUNE = { pinCode: "411001", locality: "Pune", district: "Pune", state: "Maharashtra" };

function renderFeed(url, jobs, routes) {
  return renderApp(url, {
    user: buildWorker(),
    routes: { "GET /jobs": buildPage(...jobs), "GET /pin-codes/411001": PUNE, ...routes },
  });
}

const getLastFeedParams = (api) => api.getRequests("GET /jobs").at(-1).params;

async function filterByPinCode(pinCode) {
  await pressControl("Filters");
  fireEvent.changeText(screen.getByLabelText("PIN code"), pinCode);
  await advanceTime(50);
  await pressControl("Show jobs");
}

test("Home lists nearby jobs with their pay, distance and badges", async () => {
  await renderFeed("/worker/home", [buildFeedJob({ featured: true, paysOnTime: true })]);

  const card = await screen.findByRole("button", { name: "Karigar (Mistri)" });
  expect(card).toHaveTextContent(/₹950.*2\.4 km.*3 slots left.*Pays on time.*Fair wage.*Featured/);
});

test("a start on Home reads everything in two requests", async () => {
  const { api } = await renderFeed("/worker/home", [buildFeedJob()]);
  await screen.findByText("Riverside Towers");

  const reads = api.requests.map(({ route }) => route).filter((route) => route.startsWith("GET"));
  expect(reads.sort()).toEqual(["GET /jobs", "GET /me/home"]);
});

test("an empty feed widens its radius in one tap", async () => {
  const { api } = await renderFeed("/worker/home", []);
  expect(await screen.findByText("No jobs nearby — widen radius")).toBeOnTheScreen();

  await pressControl("Search within 25 km");

  expect(getLastFeedParams(api).radiusKm).toBe(25);
});

test("at the widest radius an empty search offers to drop its filters", async () => {
  const { api } = await renderFeed("/worker/search", []);
  await pressControl("Filters");
  await pressControl("Foreman", "radio");
  await pressControl("50 km", "tab");
  await pressControl("Show jobs");
  expect(getLastFeedParams(api)).toMatchObject({ radiusKm: 50, role: "foreman" });

  await pressControl("Show all work");

  expect(getLastFeedParams(api)).toMatchObject({ radiusKm: 50, role: undefined });
});

test("closing the filter sheet discards its draft", async () => {
  const { api } = await renderFeed("/worker/search", []);
  await pressControl("Filters");
  await pressControl("Foreman", "radio");

  await pressControl("Close");

  expect(api.getRequests("GET /jobs")).toHaveLength(1);
});

test("a job found from another PIN code opens with its distance from there", async () => {
  const { api } = await renderFeed("/worker/search", [buildFeedJob()], {
    "GET /pin-codes/400001": { ...PUNE, pinCode: "400001" },
  });
  await filterByPinCode("400001");

  await pressControl("Karigar (Mistri)");

  expect(api.getRequests("GET /jobs/job-1")[0].params).toEqual({ pinCode: "400001" });
});

test("an unknown PIN code is not searched", async () => {
  const { api } = await renderFeed("/worker/search", [], {
    "GET /pin-codes/999999": reply(404, { code: "pin", message: "PIN not recognised" }),
  });

  await filterByPinCode("999999");

  expect(screen.getByText("PIN not recognised")).toBeOnTheScreen();
  expect(getLastFeedParams(api).pinCode).toBe("411001");
});
