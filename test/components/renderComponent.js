import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import UiProvider from "@/components/UiProvider";
import { ServicesProvider } from "@/services/ServicesContext";

import { createFakeServices } from "../fakes/services";

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Renders a shared component with the providers that it needs, and without the app's routes. */
export default function renderComponent(element, services = createFakeServices()) {
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={METRICS}>
        <ServicesProvider services={services}>
          <UiProvider>{children}</UiProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    ),
  });
}
