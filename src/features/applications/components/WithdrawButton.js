import { useTranslation } from "react-i18next";

import Button from "@/components/Button";

import useWithdrawApplication from "../hooks/useWithdrawApplication";

export default function WithdrawButton({ applicationId, ...buttonProps }) {
  const { t } = useTranslation();
  const { withdrawApplication, isPending } = useWithdrawApplication(applicationId);
  return (
    <Button
      label={t("applications.withdraw.action")}
      variant="dangerOutline"
      loading={isPending}
      onPress={withdrawApplication}
      {...buttonProps}
    />
  );
}
