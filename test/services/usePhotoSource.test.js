import { act, renderHook } from "@testing-library/react-native";

import { ServicesProvider } from "@/services/ServicesContext";
import usePhotoSource from "@/services/usePhotoSource";

import { createFakeServices } from "../fakes/services";

async function renderPhotoSource(services, initialProps) {
  const view = renderHook(usePhotoSource, {
    initialProps,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(async () => {});
  return view;
}

test("prefers the stored photo to the server's copy", async () => {
  const { result } = await renderPhotoSource(createFakeServices(), {
    photoPath: "a.jpg",
    url: "/photos/a",
  });

  expect(result.current).toEqual({ uri: "file:///photos/a.jpg" });
});

test("does not show the previous photo while the next one loads", async () => {
  const services = createFakeServices();
  const { result, rerender } = await renderPhotoSource(services, { url: "/photos/a" });
  services.photos.getRemoteSource.mockReturnValue(new Promise(() => {}));

  rerender({ url: "/photos/b" });

  expect(result.current).toBeNull();
});
