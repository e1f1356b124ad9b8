import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import useConfirm from "@/components/useConfirm";
import { useQueueItems } from "@/features/queue";
import { signedOut } from "@/redux/sessionSlice";

import authApi from "../api/authApi";

/** Returns `{ signOut, isPending }`. `signOut` asks first, and warns when items are unsent. */
export default function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsentCount = useQueueItems().length;
  const mutation = useMutation({
    mutationFn: authApi.signOut,
    // Phones are shared, so the session leaves this one even when the server cannot be told.
    onSettled: () => dispatch(signedOut()),
  });

  async function signOut() {
    const isConfirmed = await confirm({
      icon: "log-out",
      title: t("auth.signOutTitle"),
      message:
        unsentCount > 0
          ? t("auth.signOutUnsent", { total: unsentCount })
          : t("auth.signOutMessage"),
      confirmLabel: t("auth.signOut"),
      destructive: unsentCount > 0,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { signOut, isPending: mutation.isPending };
}
