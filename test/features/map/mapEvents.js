import { act, fireEvent, screen } from "@testing-library/react-native";
import { VIEWPORT } from "./arbitraries";

export function layOutMap() {
  fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: VIEWPORT } });
}

/** Needs Jest's fake timers. */
export function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}
