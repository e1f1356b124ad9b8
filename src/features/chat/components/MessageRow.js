import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import DateSeparator from "@/components/DateSeparator";
import MessageBubble from "@/components/MessageBubble";
import Notice from "@/components/Notice";

import MessagePhoto from "./MessagePhoto";

export default function MessageRow({ row, onOpenPhoto }) {
  const { t } = useTranslation();
  const hasPhoto = Boolean(row.localPhotoPath || row.remotePhotoPath);

  return (
    <Column gap="sm">
      {row.isFirstOfDay ? <DateSeparator date={row.time} /> : null}
      <MessageBubble isOwn={row.isOwn} text={row.body} time={row.time} status={row.status}>
        {hasPhoto ? (
          <MessagePhoto
            localPath={row.localPhotoPath}
            remotePath={row.remotePhotoPath}
            onOpen={onOpenPhoto}
          />
        ) : null}
        {hasPhoto || row.body ? null : <AppText color="muted">{t("chat.erased")}</AppText>}
      </MessageBubble>
      {row.status === "failed" ? (
        <Notice
          tone="red"
          message={row.errorMessage}
          actionLabel={t("chat.resolveFailed")}
          onAction={() => router.push("/queue")}
        />
      ) : null}
    </Column>
  );
}
