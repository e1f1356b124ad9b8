export { default as ReceiptCard } from "./components/ReceiptCard";
export { useReceipt, useShareReceipt } from "./hooks/useReceipt";
