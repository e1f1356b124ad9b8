import { router } from "expo-router";

export function openPayment({ id, status }) {
  router.push(status === "paid" ? `/receipts/${id}` : `/payments/${id}`);
}

export function openLedger(bookingId) {
  router.push(`/bookings/${bookingId}/ledger`);
}

export function openPaymentHelp(bookingId, paymentId) {
  router.push({ pathname: "/support/new", params: { bookingId, paymentId } });
}
