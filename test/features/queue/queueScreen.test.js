import { act, fireEvent, screen } from "@testing-library/react-native";

import { enqueue, QueueRefusal } from "@/features/queue";
import queueHandlers from "@/queueHandlers";

import renderApp, { advanceTime } from "../../support/renderApp";
import { buildSeeker } from "../../support/users";

const send = jest.fn();
queueHandlers.note = { send, describe: ({ payload }) => ({ icon: "document", title: payload }) };

async function enqueueNote() {
  await act(() => enqueue("note", "Slab poured"));
  await advanceTime(1);
}

test("the offline banner counts the waiting items and clears once they are sent", async () => {
  const { setOnline } = await renderApp("/profile", { user: buildSeeker(), isOnline: false });

  await enqueueNote();
  expect(screen.getByText("No internet. Waiting to send: 1")).toBeOnTheScreen();
  await setOnline(true);

  expect(screen.queryByText(/Waiting to send|No internet/)).toBeNull();
});

test("the banner leads to a failed item's reason and to sending it again", async () => {
  send.mockRejectedValueOnce(new QueueRefusal({ message: "This booking has ended." }));
  await renderApp("/profile", { user: buildSeeker() });
  await enqueueNote();

  fireEvent.press(screen.getByText("Could not be sent: 1"));
  expect(await screen.findByText("This booking has ended.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

test("sign-out warns about unsent items, and works offline", async () => {
  const user = buildSeeker({ role: null, seekerProfile: null });
  await renderApp("/onboarding/role", { user, isOnline: false });
  await enqueueNote();

  fireEvent.press(screen.getByRole("button", { name: "Use another number" }));
  expect(await screen.findByText(/Not sent yet: 1/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
});
