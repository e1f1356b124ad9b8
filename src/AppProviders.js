import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";

import queryClient from "@/api/queryClient";
import store from "@/redux/store";
import { ServicesProvider } from "@/services/ServicesContext";

import CrashBoundary from "./CrashBoundary";
import startApp from "./startApp";

/** Renders `children` once the stored session, preferences and query cache are restored. */
export default function AppProviders({ apiUrl, services, children }) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const started = startApp({ apiUrl, services });
    started.then(() => setIsStarted(true));
    return () => {
      started.then((stopApp) => stopApp());
    };
  }, [apiUrl, services]);

  if (!isStarted) return null;
  return (
    <ServicesProvider services={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <CrashBoundary crashReporter={services.crashReporter}>{children}</CrashBoundary>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}
