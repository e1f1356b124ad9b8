import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";

import ApplyButton from "./ApplyButton";
import WithdrawButton from "./WithdrawButton";

function MainAction({ job }) {
  const { t } = useTranslation();
  const { applicationId, bookingId } = job.workerView;
  const [action] = job.actions;

  if (action === "withdraw") return <WithdrawButton applicationId={applicationId} flex={3} />;
  if (action) return <ApplyButton job={job} kind={action} flex={3} />;
  return (
    <Button
      label={bookingId ? t("applications.openBooking") : t("jobs.search.title")}
      flex={3}
      onPress={() => router.navigate(bookingId ? `/bookings/${bookingId}` : "/worker/search")}
    />
  );
}

export default function WorkerJobActions({ job }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t("common.chat")}
        icon="chatbubble-outline"
        variant="secondary"
        flex={1}
        onPress={() => router.push(`/threads/open?jobId=${job.id}`)}
      />
      <MainAction job={job} />
    </ButtonRow>
  );
}
