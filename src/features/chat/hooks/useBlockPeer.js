import { useTranslation } from "react-i18next";

import useConfirm from "@/components/useConfirm";
import useApiMutation from "@/hooks/useApiMutation";

import chatApi from "../api/chatApi";

export default function useBlockPeer(thread) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useApiMutation({
    mutationFn: (isBlocked) =>
      isBlocked ? chatApi.blockPeer(thread.id) : chatApi.unblockPeer(thread.id),
    topics: ["threads"],
  });

  async function blockPeer() {
    const isConfirmed = await confirm({
      icon: "ban",
      title: t("chat.block.title", { name: thread.peer.name }),
      message: t("chat.block.message"),
      confirmLabel: t("chat.block.action"),
      destructive: true,
    });
    if (isConfirmed) mutate(true);
  }

  return { blockPeer, unblockPeer: () => mutate(false), isPending };
}
