import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Notice from "@/components/Notice";

/** Replaces the composer when no message can be sent. */
export default function ClosedThreadNotice({ thread, blocking }) {
  const { t } = useTranslation();

  if (thread.blockedBy !== "me" || thread.peer.isDeleted) {
    return <Notice tone="grey" icon="lock-closed" message={t("chat.closed")} />;
  }
  return (
    <>
      <Notice tone="grey" icon="ban" message={t("chat.block.notice")} />
      <Button
        label={t("chat.block.undo")}
        variant="secondary"
        loading={blocking.isPending}
        onPress={blocking.unblockPeer}
      />
    </>
  );
}
