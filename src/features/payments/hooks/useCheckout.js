import { useTranslation } from "react-i18next";

import { showToast } from "@/components/toast";
import { useServices } from "@/services/ServicesContext";

/** Returns a function that opens the payment service's page for a payment. */
export default function useCheckout() {
  const { t } = useTranslation();
  const { checkout } = useServices();

  return async function openCheckout(payment) {
    try {
      await checkout.openCheckout(payment.checkoutUrl);
    } catch {
      showToast(t("common.error.message"), { type: "error" });
    }
  };
}
