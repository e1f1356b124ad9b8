import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";

const APPEARANCES = {
  booked: { tone: "green" },
  pending: { tone: "blue", icon: "hourglass" },
  pendingFilled: { tone: "blue", icon: "hourglass" },
  filled: { tone: "grey", icon: "people" },
  closed: { tone: "grey", icon: "lock-closed" },
  rejected: { tone: "grey", icon: "close-circle" },
  invited: { tone: "violet", icon: "mail-open" },
};

function getStanding({ status, actions, workerView }) {
  if (workerView.applicationStatus === "pending") {
    return status === "filled" ? "pendingFilled" : "pending";
  }
  if (actions.length === 0) {
    if (workerView.bookingId) return "booked";
    return status === "filled" ? "filled" : "closed";
  }
  if (workerView.applicationStatus === "rejected") return "rejected";
  return workerView.isInvited ? "invited" : null;
}

/** Tells a worker where they stand with `job`. */
export default function WorkerJobNotices({ job }) {
  const { t } = useTranslation();
  const standing = getStanding(job);
  return (
    <>
      {standing ? (
        <Notice message={t(`applications.standing.${standing}`)} {...APPEARANCES[standing]} />
      ) : null}
      {job.workerView.hasOverlap && job.actions.length > 0 ? (
        <Notice tone="amber" message={t("applications.ownOverlap")} />
      ) : null}
    </>
  );
}
