import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import useConfirm from "@/components/useConfirm";
import { discardQueueItem, useQueueItems } from "@/features/queue";
import useApiMutation from "@/hooks/useApiMutation";
import { signedOut } from "@/redux/sessionSlice";

import accountApi from "../api/accountApi";

/** Returns `{ deleteAccount, isPending }`. `deleteAccount` asks first. */
export default function useDeleteAccount() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const queueItems = useQueueItems();
  const mutation = useApiMutation({
    mutationFn: accountApi.deleteAccount,
    successMessage: t("settings.deletion.done"),
    async onSuccess() {
      // Sign-out keeps unsent items for the user's return, and this user cannot return.
      await Promise.allSettled(queueItems.map((item) => discardQueueItem(item.id)));
      dispatch(signedOut());
    },
  });

  async function deleteAccount() {
    const isConfirmed = await confirm({
      icon: "trash",
      title: t("settings.deletion.confirmTitle"),
      message: t("settings.deletion.confirmMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { deleteAccount, isPending: mutation.isPending };
}
