import { act } from "@testing-library/react-native";

import markWorkers from "@/features/attendance/lib/markWorkers";
import { MESSAGE_ITEM_TYPE } from "@/features/chat";
import { enqueue } from "@/features/queue";
import { selectQueueItems } from "@/redux/queueSlice";
import { signedOut } from "@/redux/sessionSlice";
import store from "@/redux/store";

import renderApp from "../../support/renderApp";
import { buildSeeker } from "../../support/users";

const PHOTO_PATHS = ["1.jpg", "2.jpg", "3.jpg"];
const BOOKING_IDS = Array.from({ length: 60 }, (_, index) => `booking-${index}`);

test("three photos and 60 marks are all still queued after a restart", async () => {
  const options = { user: buildSeeker(), isOnline: false };
  const firstRun = await renderApp("/settings/privacy", options);
  await firstRun.setOnline(false);
  await act(async () => {
    for (const photoPath of PHOTO_PATHS) {
      await enqueue(MESSAGE_ITEM_TYPE, { threadId: "t1", peerName: "Anil", body: "", photoPath });
    }
    for (const bookingId of BOOKING_IDS) {
      await markWorkers([{ bookingId, workerName: "Anil" }], "2027-03-01", "present");
    }
  });
  firstRun.unmount();
  // The store outlives a Jest restart, so this empties its copy of the queue.
  await act(async () => store.dispatch(signedOut()));

  const { services } = await renderApp("/settings/privacy", options);

  const items = selectQueueItems(store.getState());
  expect(items.map(({ payload }) => payload.photoPath ?? payload.workers[0].bookingId)).toEqual([
    ...PHOTO_PATHS,
    ...BOOKING_IDS,
  ]);
  expect(items.map(({ status }) => status)).toEqual(Array(63).fill("queued"));
  expect(services.photos.deletePhoto).not.toHaveBeenCalled();
});
