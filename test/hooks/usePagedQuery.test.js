import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import usePagedQuery from "@/hooks/usePagedQuery";

test("loadMore follows nextCursor and stops after the last page", async () => {
  jest.useFakeTimers();
  const fetchPage = jest.fn(async (cursor) =>
    cursor ? { items: ["C"], nextCursor: null } : { items: ["A", "B"], nextCursor: "after-B" },
  );
  const client = new QueryClient();
  const { result } = renderHook(() => usePagedQuery({ queryKey: ["jobs"], fetchPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.items).toEqual(["A", "B"]));

  await act(async () => result.current.loadMore());
  await waitFor(() => expect(result.current.items).toEqual(["A", "B", "C"]));
  await act(async () => result.current.loadMore());

  expect(fetchPage.mock.calls).toEqual([[undefined], ["after-B"]]);
});
