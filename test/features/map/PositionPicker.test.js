import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { PositionPicker } from "@/features/map";
import { PUNE } from "./arbitraries";
import { finishAnimations, layOutMap } from "./mapEvents";

const LEH = { lat: 34.165, lng: 77.584 };

function renderPicker(props) {
  const onChange = jest.fn();
  render(<PositionPicker value={PUNE} onChange={onChange} {...props} />);
  layOutMap();
  return onChange;
}

async function dragMap(translationX, numberOfPointers) {
  act(() =>
    fireGestureHandler(getByGestureTestId("map-pan"), [
      { state: State.BEGAN, translationX: 0, numberOfPointers },
      { state: State.ACTIVE, translationX: 0, numberOfPointers },
      { state: State.ACTIVE, translationX, numberOfPointers },
      { state: State.END, translationX, velocityX: 900, numberOfPointers },
    ]),
  );
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("dragging the map to the right reports a position to the west", async () => {
  const onChange = renderPicker();
  await dragMap(100, 1);
  expect(onChange.mock.calls).toEqual([[{ lat: PUNE.lat, lng: expect.closeTo(73.8454, 3) }]]);
});

test("a two-finger gesture does not report a position", async () => {
  const onChange = renderPicker();
  await dragMap(100, 2);
  expect(onChange).not.toHaveBeenCalled();
});

test("zooming does not report a position", async () => {
  const onChange = renderPicker();
  fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
  await finishAnimations();
  expect(onChange).not.toHaveBeenCalled();
});

test("a new value moves the map without being reported", async () => {
  const onChange = renderPicker();
  screen.rerender(<PositionPicker value={LEH} onChange={onChange} />);
  await finishAnimations();
  expect(screen.getByText("Near Leh")).toBeTruthy();
  expect(onChange).not.toHaveBeenCalled();
});

test("a read-only picker explains the ring and has no controls", () => {
  renderPicker({ readOnly: true });
  expect(screen.getByText("Check-in within 300 m")).toBeTruthy();
  expect(screen.queryByRole("button")).toBeNull();
});
