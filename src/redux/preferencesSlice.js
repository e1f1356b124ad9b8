import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  /** The chosen language code; null until the language screen is confirmed. */
  language: null,
  searchRadiusKm: 10,
};

const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesRestored: (state, { payload }) => ({ ...initialState, ...payload }),
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesRestored, preferencesChanged } = preferencesSlice.actions;
export default preferencesSlice;
