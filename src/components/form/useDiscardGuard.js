import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import useConfirm from "../useConfirm";

/**
 * Asks before the screen is left while `isDirty`.
 * Returns `allowLeave()`, to call before navigating away after a successful save.
 */
export default function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        destructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
