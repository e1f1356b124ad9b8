const APPEARANCES = {
  checkout: { icon: "time", tone: "amber" },
  unconfirmed: { icon: "hourglass", tone: "amber" },
  paid: { icon: "checkmark", tone: "green" },
  declined: { icon: "close", tone: "red" },
  denied: { icon: "alert", tone: "red" },
  cancelled: { icon: "ban", tone: "grey" },
  corrected: { icon: "ban", tone: "grey" },
  refunded: { icon: "arrow-undo", tone: "blue" },
};

export const METHOD_ICONS = { app: "card", upi: "qr-code", cash: "cash" };

function getStatusName({ status, method, failureReason }) {
  if (status === "failed") return failureReason;
  if (status === "paid" || status === "refunded") return status;
  return method === "app" ? "checkout" : "unconfirmed";
}

/** Returns `{ name, icon, tone }`; `name` is a key of `payments.status`. */
export function getPaymentStatus(payment) {
  const name = getStatusName(payment);
  return { name, ...APPEARANCES[name] };
}

export function isOpenCheckout(payment) {
  return payment?.status === "pending" && payment.method === "app";
}
