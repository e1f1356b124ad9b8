import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import { useInviteWorker } from "@/features/jobs";
import { formatDateRange } from "@/utils/dates";

/** Invites the worker to `rehireJob` in one tap. With no such job it reposts their last one. */
export default function RehireButton({ worker }) {
  const { t } = useTranslation();
  const invitation = useInviteWorker(worker.id);
  const job = worker.rehireJob;

  if (!job) {
    return (
      <Button
        variant="tonal"
        size="small"
        icon="repeat"
        label={t("directory.rehire")}
        onPress={() => router.push(`/jobs/new?repostOf=${worker.lastJobId}`)}
      />
    );
  }

  const isInvited = invitation.isSuccess && invitation.variables === job.id;
  const dates = formatDateRange(job.startDate, job.endDate);
  return (
    <Button
      variant="tonal"
      size="small"
      icon={isInvited ? "checkmark" : "paper-plane"}
      label={isInvited ? t("directory.invited") : t("directory.rehireFor", { dates })}
      disabled={isInvited}
      loading={invitation.isPending}
      onPress={() => invitation.mutate(job.id)}
    />
  );
}
