import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import callPhone from "@/components/callPhone";
import ListenButton from "@/components/ListenButton";
import Screen from "@/components/Screen";
import { CheckInPanel } from "@/features/attendance";
import { PositionPicker } from "@/features/map";
import useMe from "@/hooks/useMe";

import { buildSpokenSummary } from "../lib/bookingText";
import BookingHero from "./BookingHero";
import BookingLinks from "./BookingLinks";
import EndBookingButton from "./EndBookingButton";
import WagesCard from "./WagesCard";

function ContactButtons({ booking: { jobId, workerId, otherPartyPhone } }) {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button
        flex={1}
        variant="secondary"
        icon="chatbubble-outline"
        label={t("common.chat")}
        onPress={() => router.push(`/threads/open?jobId=${jobId}&workerId=${workerId}`)}
      />
      {otherPartyPhone ? (
        <Button
          flex={1}
          icon="call"
          label={t("common.call")}
          onPress={() => callPhone(otherPartyPhone)}
        />
      ) : null}
    </ButtonRow>
  );
}

/** A booking as its worker or its seeker sees it. `children` go below the hero. */
export default function BookingScreen({ booking, children }) {
  const { t } = useTranslation();
  const isSeeker = useMe().role === "seeker";
  const hasStarted = booking.status === "active" || booking.status === "completed";
  const needsSiteMap = !isSeeker && booking.actions.length > 0 && booking.isSitePositionConfirmed;

  return (
    <Screen
      back
      title={t("bookings.title")}
      right={<ListenButton text={buildSpokenSummary(booking, t)} />}
      footer={<ContactButtons booking={booking} />}
      onRefresh={() => invalidateTopics(["bookings"])}
    >
      <BookingHero booking={booking} title={isSeeker ? booking.workerName : booking.siteName}>
        {isSeeker ? null : <CheckInPanel bookingId={booking.id} />}
      </BookingHero>
      {children}
      {hasStarted ? <WagesCard booking={booking} isSeeker={isSeeker} /> : null}
      <BookingLinks booking={booking} isSeeker={isSeeker} />
      {needsSiteMap ? (
        <PositionPicker readOnly value={{ lat: booking.siteLat, lng: booking.siteLng }} />
      ) : null}
      {booking.actions.map((action) => (
        <EndBookingButton key={action} bookingId={booking.id} action={action} isSeeker={isSeeker} />
      ))}
    </Screen>
  );
}
