import { openURL } from "expo-linking";

import i18n from "@/i18n";

import { showToast } from "./toast";

/** Opens the dialer with a 10-digit Indian `phone` number. */
export default function callPhone(phone) {
  openURL(`tel:+91${phone}`).catch(() =>
    showToast(i18n.t("common.error.message"), { type: "error" }),
  );
}
