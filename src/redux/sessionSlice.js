import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  token: null,
  user: null,
  /** The href of a deep link that was opened while signed out. */
  pendingLink: null,
};

const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionRestored: (state, { payload }) => ({ ...initialState, ...payload }),
    signedIn(state, { payload: { token, user } }) {
      state.token = token;
      state.user = user;
    },
    userUpdated(state, { payload: user }) {
      // A response can arrive after its user has signed out.
      if (state.user?.id === user.id) state.user = user;
    },
    signedOut: () => initialState,
    pendingLinkChanged(state, { payload: href }) {
      state.pendingLink = href;
    },
  },
  selectors: {
    selectToken: (session) => session.token,
    selectUser: (session) => session.user,
    selectUserId: (session) => session.user?.id ?? null,
    /** Returns "signedOut", "noRole" or the user's role. */
    selectStage: (session) => (session.user ? (session.user.role ?? "noRole") : "signedOut"),
    selectPendingLink: (session) => session.pendingLink,
  },
});

export const { sessionRestored, signedIn, userUpdated, signedOut, pendingLinkChanged } =
  sessionSlice.actions;
export const { selectToken, selectUser, selectUserId, selectStage, selectPendingLink } =
  sessionSlice.selectors;
export default sessionSlice;
