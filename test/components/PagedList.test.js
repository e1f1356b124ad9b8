import { fireEvent, screen } from "@testing-library/react-native";

import AppText from "@/components/AppText";
import PagedList from "@/components/PagedList";

import renderComponent from "./renderComponent";

const LOADED = { data: {}, items: [{ id: "Kothrud" }] };
const FAILED = { isError: true, error: { message: "The server is slow." } };

function renderList(queryState) {
  const query = { items: [], refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryState };
  renderComponent(
    <PagedList
      testID="list"
      query={query}
      empty={<AppText>No sites</AppText>}
      renderItem={({ item }) => <AppText>{item.id}</AppText>}
    />,
  );
  return query;
}

beforeEach(() => jest.useFakeTimers());

test("shows a skeleton, not the empty state, while loading", () => {
  renderList({ fetchStatus: "fetching" });
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  expect(screen.queryByText("No sites")).toBeNull();
});

test("shows the empty state for a loaded list with no items", () => {
  renderList({ data: {} });
  expect(screen.getByText("No sites")).toBeOnTheScreen();
});

test("says that there is no internet when nothing is cached", () => {
  renderList({ fetchStatus: "paused" });
  expect(screen.getByText("No internet")).toBeOnTheScreen();
});

test("offers a retry after an error", () => {
  const query = renderList(FAILED);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test("keeps cached items when a refetch fails", () => {
  renderList({ ...LOADED, ...FAILED });
  expect(screen.getByText("Kothrud")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", () => {
  const query = renderList({ ...LOADED, hasNextPage: true });
  fireEvent(screen.getByTestId("list"), "endReached");
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test("retries a failed page only when the user asks", () => {
  const query = renderList({ ...LOADED, ...FAILED, hasNextPage: true, isFetchNextPageError: true });
  fireEvent(screen.getByTestId("list"), "endReached");
  expect(query.fetchNextPage).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
