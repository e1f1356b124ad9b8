import { useLocalSearchParams } from "expo-router";

import { DisputeScreen, QuestionScreen, RedeemScreen } from "@/features/support";

export default function NewTicketScreen() {
  const { kind, bookingId, date, paymentId } = useLocalSearchParams();

  if (bookingId) return <DisputeScreen bookingId={bookingId} date={date} paymentId={paymentId} />;
  return kind === "redeem" ? <RedeemScreen /> : <QuestionScreen />;
}
