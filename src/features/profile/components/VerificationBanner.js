import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import useMe from "@/hooks/useMe";

import { getIdStatus } from "../lib/idStatus";
import IdStatusNotice from "./IdStatusNotice";

/** Tells an unverified worker what is left to do. Renders nothing for a verified worker. */
export default function VerificationBanner({ style }) {
  const { t } = useTranslation();
  const { workerProfile } = useMe();
  const status = getIdStatus(workerProfile);
  if (status === "verified") return null;

  const actionLabels = {
    missing: t("profile.idPhoto.add"),
    rejected: t("profile.idPhoto.sendAgain"),
  };
  return (
    <IdStatusNotice
      workerProfile={workerProfile}
      actionLabel={actionLabels[status]}
      onAction={() => router.push("/profile/id-photo")}
      style={style}
    />
  );
}
