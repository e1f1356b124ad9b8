import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import useConfirm from "@/components/useConfirm";

import useEndBooking from "../hooks/useEndBooking";

function getTexts(action, isSeeker, t) {
  if (action === "cancel") {
    return {
      label: t("bookings.cancel.action"),
      title: t("bookings.cancel.title"),
      message: t("bookings.cancel.message"),
      success: t("bookings.cancel.success"),
    };
  }
  return {
    label: isSeeker ? t("bookings.close.action") : t("bookings.close.leave"),
    title: t("bookings.close.title"),
    message: t("bookings.close.message"),
    success: t("bookings.close.success"),
  };
}

/** @param {{ action: "cancel" | "close" }} props */
export default function EndBookingButton({ bookingId, action, isSeeker }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { label, title, message, success } = getTexts(action, isSeeker, t);
  const mutation = useEndBooking(bookingId, action, success);

  async function confirmAndEnd() {
    if (await confirm({ title, message, confirmLabel: label, destructive: true })) {
      mutation.mutate();
    }
  }

  return (
    <Button
      variant="dangerOutline"
      label={label}
      loading={mutation.isPending}
      onPress={confirmAndEnd}
    />
  );
}
