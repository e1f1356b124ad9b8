import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import ListRow from "@/components/ListRow";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import useConfirm from "@/components/useConfirm";
import { formatDateTime } from "@/utils/dates";

import { describeQueueItem, discardQueueItem, retryQueueItem } from "../lib/userQueue";

const STATUS_BADGES = {
  queued: { icon: "time", tone: "amber" },
  sending: { icon: "cloud-upload", tone: "blue" },
  failed: { icon: "alert-circle", tone: "red" },
};

export default function QueueItemCard({ item }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { icon, title } = describeQueueItem(item, t);

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t("offline.discardTitle"),
      message: t("offline.discardMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isConfirmed) await discardQueueItem(item.id);
  }

  return (
    <Card gap="sm">
      <ListRow icon={icon} title={title} subtitle={formatDateTime(item.createdAt)} />
      <Row justify="space-between">
        <Badge label={t(`offline.status.${item.status}`)} {...STATUS_BADGES[item.status]} />
        {item.status === "queued" ? (
          <IconButton icon="trash-outline" label={t("common.delete")} onPress={confirmDiscard} />
        ) : null}
      </Row>
      {item.status === "failed" ? (
        <>
          <Notice tone="red" message={item.error.message} />
          <ButtonRow>
            <Button
              flex={1}
              size="small"
              variant="dangerOutline"
              label={t("common.delete")}
              onPress={confirmDiscard}
            />
            <Button
              flex={1}
              size="small"
              variant="tonal"
              icon="refresh"
              label={t("common.retry")}
              onPress={() => retryQueueItem(item.id)}
            />
          </ButtonRow>
        </>
      ) : null}
    </Card>
  );
}
