import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import PersonRow from "@/components/PersonRow";
import { formatPhone } from "@/utils/phone";

export default function BookingLinks({ booking, isSeeker }) {
  const { t } = useTranslation();
  const profilePath = isSeeker ? `/workers/${booking.workerId}` : `/seekers/${booking.seekerId}`;
  const sitePath = isSeeker ? `/sites/${booking.siteId}` : `/sites/${booking.siteId}/progress`;
  const canOpenSite = isSeeker || booking.status !== "cancelled";

  return (
    <ListGroup>
      <PersonRow
        name={isSeeker ? booking.workerName : booking.seekerName}
        subtitle={booking.otherPartyPhone && formatPhone(booking.otherPartyPhone)}
        onPress={booking.otherPartyPhone ? () => router.push(profilePath) : undefined}
      />
      <ListRow
        icon="location"
        tone="blue"
        title={booking.siteName}
        subtitle={booking.siteAddress}
        onPress={canOpenSite ? () => router.push(sitePath) : undefined}
      />
      {booking.teamName ? (
        <ListRow
          icon="people"
          tone="violet"
          title={booking.teamName}
          subtitle={booking.isTeamLead ? t("teams.lead") : t("bookings.team")}
          onPress={isSeeker ? () => router.push(`/teams/${booking.teamId}`) : undefined}
        />
      ) : null}
      <ListRow
        icon="briefcase"
        title={t("bookings.viewJob")}
        onPress={() => router.push(`/jobs/${booking.jobId}`)}
      />
      <ListRow
        icon="flag"
        tone="grey"
        title={t("bookings.reportProblem")}
        onPress={() => router.push(`/support/new?bookingId=${booking.id}`)}
      />
    </ListGroup>
  );
}
