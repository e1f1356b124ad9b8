import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { reply } from "../../support/mockApi";
import renderApp from "../../support/renderApp";
import { buildSeeker, buildWorker } from "../../support/users";

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

test("choosing a language switches the screen at once", async () => {
  await renderApp("/settings", { user: buildWorker() });

  await pressButton(/Language/);
  fireEvent.press(await screen.findByRole("radio", { name: /Hindi/ }));

  expect(await screen.findByText("सेटिंग")).toBeOnTheScreen();
});

test("a builder has no rewards wallet", async () => {
  await renderApp("/settings", { user: buildSeeker() });

  expect(await screen.findByText("Patil Builders")).toBeOnTheScreen();
  expect(screen.queryByText("Rewards wallet")).toBeNull();
});

test("a builder is warned about the wages still owed", async () => {
  const preview = { receivableAmount: 0, payableAmount: 12_460_000, walletBalance: 0 };
  await renderApp("/settings/delete-account", {
    user: buildSeeker(),
    routes: { "GET /me/deletion-preview": preview },
  });

  expect(await screen.findByText("You still owe ₹1,24,600 in wages")).toBeOnTheScreen();
  expect(screen.queryByText(/You are still owed/)).toBeNull();
});

test("deletion asks first, and works even when the warning cannot load", async () => {
  const { api, getPathname } = await renderApp("/settings/delete-account", {
    user: buildWorker(),
    routes: { "GET /me/deletion-preview": () => reply(500), "DELETE /me": () => reply(204) },
  });

  await pressButton("Delete my account");
  await screen.findByText("Delete your account for good?");
  expect(api.getRequests("DELETE /me")).toHaveLength(0);
  await pressButton("Delete");

  await waitFor(() => expect(getPathname()).toBe("/phone"));
  expect(api.getRequests("DELETE /me")).toHaveLength(1);
});
