import { usePathname } from "expo-router";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import scheduleRefetch from "@/api/scheduleRefetch";
import { isSocketConnected } from "@/api/socket";
import { showToast } from "@/components/toast";
import useMe from "@/hooks/useMe";
import useSocketEvent from "@/hooks/useSocketEvent";
import { useServices } from "@/services/ServicesContext";

import openLink from "../lib/openLink";

function isAlreadyVisible({ category, link }, pathname) {
  return (
    pathname === link?.split("?")[0] ||
    // The screen of a payment announces its receipt itself.
    pathname.replace("/payments/", "/receipts/") === link ||
    pathname === "/notifications" ||
    (category === "chat" && pathname.endsWith("/chat"))
  );
}

/** Announces alerts that arrive while the app is open, and opens the screen of a tapped push. */
export default function useIncomingAlerts() {
  const { t } = useTranslation();
  const { push } = useServices();
  const mutedCategories = useMe()?.mutedCategories;
  const pathname = usePathname();

  const announceAlert = useCallback(
    (alert) => {
      scheduleRefetch(["notifications"], ...(alert.category === "jobs" ? [["jobs"]] : []));
      if (isAlreadyVisible(alert, pathname) || mutedCategories?.includes(alert.category)) return;
      showToast(`${alert.title}\n${alert.body}`, {
        type: "info",
        action: { label: t("notifications.open"), onPress: () => openLink(alert.link) },
      });
    },
    [mutedCategories, pathname, t],
  );

  useSocketEvent("notification:new", announceAlert);

  // A connected socket has already delivered the same alert.
  useEffect(
    () => push.onReceive((alert) => isSocketConnected() || announceAlert(alert)),
    [announceAlert, push],
  );

  // On a cold start the index route's redirect would replace a screen that was opened before it.
  const isStarted = pathname !== "/";
  useEffect(
    () => (isStarted ? push.onOpen(({ link }) => openLink(link)) : undefined),
    [isStarted, push],
  );
}
