import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { MarkerMap } from "@/features/map";
import { PUNE } from "./arbitraries";
import { finishAnimations, layOutMap } from "./mapEvents";

const createMarker = (id, north, label) => ({
  id,
  lat: PUNE.lat + north,
  lng: PUNE.lng,
  label,
  accessibilityLabel: `Job ${id}`,
});

function renderMap(markers) {
  const onSelect = jest.fn();
  const createMap = (props) => (
    <MarkerMap
      center={{ ...PUNE }}
      radiusKm={10}
      markers={markers}
      onSelect={onSelect}
      {...props}
    />
  );
  render(createMap());
  layOutMap();
  return { onSelect, updateMap: (props) => screen.rerender(createMap(props)) };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a pin shows its label and selects its marker", async () => {
  const { onSelect } = renderMap([createMarker("a", 0, "₹950"), createMarker("b", 0.05, "₹700")]);
  await pressButton("Job b");
  expect(screen.getByText("₹700")).toBeTruthy();
  expect(onSelect.mock.calls).toEqual([[["b"]]]);
});

test("markers at one point are selected together", async () => {
  const { onSelect } = renderMap([createMarker("a", 0, "₹950"), createMarker("b", 0, "₹700")]);
  await pressButton("2 jobs here");
  expect(onSelect.mock.calls).toEqual([[["a", "b"]]]);
});

test("a tap on a cluster zooms in to its pins and selects nothing", async () => {
  const { onSelect } = renderMap([createMarker("a", 0, "₹950"), createMarker("b", 0.01, "₹700")]);
  await pressButton("2 jobs here");
  expect(screen.getAllByRole("button", { name: /^Job/ })).toHaveLength(2);
  expect(onSelect).not.toHaveBeenCalled();
});

test("a tap on the map clears the selection", () => {
  const { onSelect } = renderMap([]);
  act(() => fireGestureHandler(getByGestureTestId("map-tap")));
  expect(onSelect.mock.calls).toEqual([[[]]]);
});

test("a wider radius brings a distant marker into view", async () => {
  const { updateMap } = renderMap([createMarker("far", 0.4, "₹950")]);
  expect(screen.queryByText("₹950")).toBeNull();
  updateMap({ radiusKm: 50 });
  await finishAnimations();
  expect(screen.getByText("₹950")).toBeTruthy();
});

test("opening a card keeps the user's zoom, and the recentre button resets it", async () => {
  const { updateMap } = renderMap([createMarker("a", 0, "₹950"), createMarker("b", 0.01, "₹700")]);
  await pressButton("2 jobs here");
  updateMap({ selectedId: "a", bottomInset: 160 });
  await finishAnimations();
  expect(screen.getByRole("button", { name: "Job a", selected: true })).toBeTruthy();
  await pressButton("Show the whole search area");
  expect(screen.getByRole("button", { name: "2 jobs here" })).toBeTruthy();
});

test("the map credits its data sources", () => {
  renderMap([]);
  expect(screen.getByText(/OpenStreetMap contributors.*GeoNames.*Natural Earth/)).toBeTruthy();
});
