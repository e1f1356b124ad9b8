import { createSlice } from "@reduxjs/toolkit";

import { signedOut } from "./sessionSlice";

/** A read-only view of the signed-in user's offline queue, which features/queue maintains. */
const queueSlice = createSlice({
  name: "queue",
  initialState: { items: [] },
  reducers: {
    queueChanged: (state, { payload: items }) => ({ items }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ items: [] })),
  selectors: {
    selectQueueItems: (queue) => queue.items,
    selectFailedCount: (queue) => queue.items.filter((item) => item.status === "failed").length,
    selectWaitingCount: (queue) => queue.items.filter((item) => item.status !== "failed").length,
  },
});

export const { queueChanged } = queueSlice.actions;
export const { selectQueueItems, selectFailedCount, selectWaitingCount } = queueSlice.selectors;
export default queueSlice;
