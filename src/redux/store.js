import { combineSlices, configureStore } from "@reduxjs/toolkit";

import preferencesSlice from "./preferencesSlice";
import queueSlice from "./queueSlice";
import sessionSlice from "./sessionSlice";

const store = configureStore({
  reducer: combineSlices(sessionSlice, preferencesSlice, queueSlice),
});

/** Calls `listener(value)` whenever `selector`'s result changes. Returns the unsubscribe function. */
export function watchStore(selector, listener) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}

export default store;
