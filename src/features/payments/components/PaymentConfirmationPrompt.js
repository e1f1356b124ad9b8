import { useUnconfirmedPayment } from "../hooks/usePayments";
import ConfirmationCard from "./ConfirmationCard";

/** Asks the worker about the latest cash or UPI record; renders nothing when none waits. */
export default function PaymentConfirmationPrompt() {
  const payment = useUnconfirmedPayment();
  return payment ? <ConfirmationCard key={payment.id} payment={payment} /> : null;
}
