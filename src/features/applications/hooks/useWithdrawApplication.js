import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";

import applicationsApi from "../api/applicationsApi";
import useApplicationMutation from "./useApplicationMutation";

/** `withdrawApplication` asks first. */
export default function useWithdrawApplication(id) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useApplicationMutation({
    mutationFn: () => applicationsApi.withdrawApplication(id),
    successMessage: t("applications.withdraw.done"),
  });

  async function withdrawApplication() {
    const isConfirmed = await confirm({
      title: t("applications.withdraw.question"),
      message: t("applications.withdraw.effect"),
      confirmLabel: t("applications.withdraw.action"),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { withdrawApplication, isPending };
}
