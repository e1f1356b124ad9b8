import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import useConfirm from "@/components/useConfirm";
import useMe from "@/hooks/useMe";

import useApplyToJob from "../hooks/useApplyToJob";

/** @param {{ kind: "apply" | "prebook" }} props */
export default function ApplyButton({ job, kind, ...buttonProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { verification, hasIdPhoto } = useMe().workerProfile;
  const application = useApplyToJob(job, explainVerification);

  async function explainVerification() {
    const idState = hasIdPhoto && verification !== "rejected" ? "inReview" : "needed";
    const shouldOpenId = await confirm({
      icon: "shield-half",
      title: t("applications.unverified.title"),
      message: t(`applications.unverified.message.${idState}`),
      confirmLabel: t(`applications.unverified.action.${idState}`),
    });
    if (shouldOpenId) router.push("/profile/id-photo");
  }

  return (
    <Button
      label={t(`applications.action.${kind}`)}
      loading={application.isPending}
      onPress={() => application.mutate()}
      {...buttonProps}
    />
  );
}
