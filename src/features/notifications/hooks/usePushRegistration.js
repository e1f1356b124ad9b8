import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";
import { getToday } from "@/utils/dates";

import notificationsApi from "../api/notificationsApi";
import { CATEGORIES } from "../lib/categories";
import usePushPermission from "./usePushPermission";

/** Sends the token when it has changed, and daily in case another phone has replaced it. */
async function registerDevice(push, previous) {
  const device = await push.register();
  if (!device) return null;
  const date = getToday();
  if (previous?.token !== device.token || previous.date !== date) {
    await notificationsApi.registerPushToken(device);
  }
  return { token: device.token, date };
}

/** Names the Android channels, and gives the server this phone's push token once permitted. */
export default function usePushRegistration() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { permission } = usePushPermission();

  useEffect(() => {
    const names = CATEGORIES.map((category) => [category, t(`notifications.category.${category}`)]);
    push.configureChannels(Object.fromEntries(names));
  }, [push, t]);

  // As a query it is retried on reconnect and on resume, and forgotten at sign-out.
  useQuery({
    queryKey: ["config", "pushRegistration"],
    queryFn: ({ client, queryKey }) => registerDevice(push, client.getQueryData(queryKey)),
    enabled: permission === "granted",
  });
}
