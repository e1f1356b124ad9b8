import fc from "fast-check";

import { buildMessageRows } from "@/features/chat/lib/messageRows";

const TIME = "2027-03-01T04:00:00Z";

test("every message is one row in sending order, however the queue and the history overlap", () => {
  const ids = [..."abcdefgh"];
  const index = fc.nat(ids.length);
  fc.assert(
    fc.property(index, index, (left, right) => {
      const messages = ids.slice(0, Math.max(left, right)).map((id) => ({ id, sentAt: TIME }));
      const queueItems = ids
        .slice(Math.min(left, right))
        .map((id) => ({ id, createdAt: TIME, payload: {} }));

      const rows = buildMessageRows(messages.reverse(), queueItems, "me");

      expect(rows.map(({ id }) => id).reverse()).toEqual(ids);
    }),
    { seed: 1 },
  );
});

test("a new day starts at midnight in India", () => {
  const times = ["2027-02-28T18:40:00Z", "2027-02-28T18:20:00Z", "2027-02-27T19:00:00Z"];

  const rows = buildMessageRows(
    times.map((sentAt) => ({ id: sentAt, sentAt })),
    [],
    "me",
  );

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});
