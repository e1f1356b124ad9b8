import { fireEvent, screen } from "@testing-library/react-native";

import { getPresetPeriod } from "@/features/reports/lib/periods";
import DeviceError from "@/services/DeviceError";

import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";

test.each([
  ["lastWeek", "2028-02-26", "2028-03-03"],
  ["thisMonth", "2028-03-01", "2028-03-03"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
])("on 3 March 2028, %s runs from %s to %s", (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, "2028-03-03")).toEqual({ startDate, endDate });
});

test("a refused download shows the server's message", async () => {
  const { services } = await renderApp("/reports", {
    user: buildSeeker(),
    routes: { "GET /wages": { sites: [{ id: "s1", name: "Riverside Towers" }] } },
  });
  const serverMessage = "Choose a period of 1 to 92 days.";
  services.files.shareDownload.mockRejectedValue(
    new DeviceError("refused", { status: 422, serverMessage }),
  );

  fireEvent.press(await screen.findByRole("button", { name: /Muster roll/ }));

  expect(await screen.findByText(serverMessage)).toBeOnTheScreen();
});
