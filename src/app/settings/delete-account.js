import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import Screen from "@/components/Screen";
import { DataExportRow, DeletionWarnings, useDeleteAccount } from "@/features/settings";

const EFFECTS = [
  { effect: "erased", icon: "trash", tone: "red" },
  { effect: "ended", icon: "calendar", tone: "amber" },
  { effect: "kept", icon: "receipt", tone: "green" },
];

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount, isPending } = useDeleteAccount();

  return (
    <Screen
      title={t("settings.deletion.title")}
      back
      footer={
        <Button
          label={t("settings.deletion.submit")}
          variant="danger"
          loading={isPending}
          onPress={deleteAccount}
        />
      }
    >
      <DeletionWarnings />
      <ListGroup>
        {EFFECTS.map(({ effect, icon, tone }) => (
          <ListRow
            key={effect}
            icon={icon}
            tone={tone}
            title={t(`settings.deletion.effectTitle.${effect}`)}
            subtitle={t(`settings.deletion.effectText.${effect}`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <DataExportRow />
      </ListGroup>
    </Screen>
  );
}
