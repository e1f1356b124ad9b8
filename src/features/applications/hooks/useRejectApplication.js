import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";

import applicationsApi from "../api/applicationsApi";
import useApplicationMutation from "./useApplicationMutation";

/** `rejectApplication` asks first. */
export default function useRejectApplication({ id, name }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useApplicationMutation({
    mutationFn: () => applicationsApi.rejectApplication(id),
  });

  async function rejectApplication() {
    const isConfirmed = await confirm({
      title: t("applications.reject.question", { name }),
      message: t("applications.reject.effect"),
      confirmLabel: t("applications.reject.action"),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { rejectApplication, isPending };
}
