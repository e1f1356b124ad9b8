import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { preferencesChanged } from "@/redux/preferencesSlice";

/** Returns `[value, setValue]` for the preference `name`, which is remembered on this phone. */
export default function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.preferences[name]);
  const setValue = useCallback(
    (nextValue) => dispatch(preferencesChanged({ [name]: nextValue })),
    [dispatch, name],
  );
  return [value, setValue];
}
