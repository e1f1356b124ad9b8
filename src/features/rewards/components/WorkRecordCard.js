import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";

import useShareWorkRecord from "../hooks/useShareWorkRecord";

export default function WorkRecordCard() {
  const { t } = useTranslation();
  const share = useShareWorkRecord();

  return (
    <Card>
      <ListRow
        icon="document-text"
        tone="blue"
        title={t("rewards.record.title")}
        subtitle={t("rewards.record.description")}
      />
      <Button
        label={t("rewards.record.share")}
        icon="share-social"
        variant="tonal"
        loading={share.isPending}
        onPress={() => share.mutate()}
      />
    </Card>
  );
}
