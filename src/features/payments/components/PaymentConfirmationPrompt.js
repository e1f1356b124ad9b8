import { usePayments } from "../hooks/usePayments";
import ConfirmationCard from "./ConfirmationCard";

/** Asks the worker about the latest cash or UPI record; renders nothing when none waits. */
export default function PaymentConfirmationPrompt() {
  const { items } = usePayments("pending");
  const payment = items.find(({ actions }) => actions.includes("confirm"));
  return payment ? <ConfirmationCard key={payment.id} payment={payment} /> : null;
}
