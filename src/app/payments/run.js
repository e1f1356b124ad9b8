import { router, useLocalSearchParams } from "expo-router";

import { PayRunReview, PayRunSitePicker } from "@/features/payments";

export default function PayRunScreen() {
  const { siteId } = useLocalSearchParams();

  return siteId ? (
    <PayRunReview siteId={siteId} />
  ) : (
    <PayRunSitePicker onSelect={(id) => router.push(`/payments/run?siteId=${id}`)} />
  );
}
