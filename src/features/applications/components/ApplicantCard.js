import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";

import useAcceptApplication from "../hooks/useAcceptApplication";
import useRejectApplication from "../hooks/useRejectApplication";
import ApplicantSummary from "./ApplicantSummary";

function ChatButton({ applicant: { jobId, workerId } }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={t("common.chat")}
      onPress={() => router.push(`/threads/open?jobId=${jobId}&workerId=${workerId}`)}
    />
  );
}

function DecisionButtons({ applicant, onHired }) {
  const { t } = useTranslation();
  const acceptance = useAcceptApplication(applicant.id, () => onHired(applicant));
  const rejection = useRejectApplication(applicant);
  return (
    <ButtonRow>
      <ChatButton applicant={applicant} />
      <Button
        label={t("applications.reject.action")}
        variant="secondary"
        size="small"
        flex={1}
        loading={rejection.isPending}
        disabled={acceptance.isPending}
        onPress={rejection.rejectApplication}
      />
      <Button
        label={t("applications.accept")}
        icon="checkmark"
        size="small"
        flex={3}
        loading={acceptance.isPending}
        disabled={rejection.isPending}
        onPress={() => acceptance.mutate()}
      />
    </ButtonRow>
  );
}

function BookingButtons({ applicant }) {
  const { t } = useTranslation();
  if (applicant.bookingStatus === "cancelled") {
    return <Badge icon="close-circle" tone="red" label={t("applications.bookingCancelled")} />;
  }
  return (
    <ButtonRow>
      <ChatButton applicant={applicant} />
      <Button
        label={t("applications.openBooking")}
        variant="tonal"
        size="small"
        flex={1}
        onPress={() => router.push(`/bookings/${applicant.bookingId}`)}
      />
    </ButtonRow>
  );
}

export default function ApplicantCard({ applicant, onHired }) {
  const { t } = useTranslation();
  const isPending = applicant.status === "pending";
  return (
    <Card role="group" aria-label={applicant.name}>
      <ApplicantSummary applicant={applicant} />
      {isPending && applicant.hasOverlap ? (
        <Notice tone="amber" message={t("applications.applicantOverlap")} />
      ) : null}
      {isPending ? <DecisionButtons applicant={applicant} onHired={onHired} /> : null}
      {applicant.bookingId ? <BookingButtons applicant={applicant} /> : null}
    </Card>
  );
}
