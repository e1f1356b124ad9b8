import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";

import useBooking from "../hooks/useBooking";

/** Renders `children(booking)`, a whole screen; until then a screen with `title` and the state. */
export default function BookingView({ bookingId, title, children }) {
  const query = useBooking(bookingId);
  if (query.data) return children(query.data);
  return (
    <Screen back title={title}>
      <QueryView query={query} skeleton={<SkeletonList hero count={2} />} />
    </Screen>
  );
}
