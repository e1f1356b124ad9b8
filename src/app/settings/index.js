import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Button from "@/components/Button";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import Screen from "@/components/Screen";
import { useSignOut } from "@/features/auth";
import { AccountCard, DataExportRow, LanguageRow } from "@/features/settings";
import useMe from "@/hooks/useMe";

function LinkRow({ path, ...rowProps }) {
  return <ListRow onPress={() => router.push(path)} {...rowProps} />;
}

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { role } = useMe();
  const { signOut, isPending } = useSignOut();

  return (
    <Screen title={t("settings.title")} back>
      <AccountCard />
      <ListGroup>
        <LanguageRow />
        <LinkRow
          icon="notifications"
          tone="amber"
          title={t("settings.notifications")}
          path="/settings/notifications"
        />
        <LinkRow icon="headset" title={t("support.title")} path="/support" />
      </ListGroup>
      <ListGroup>
        {role === "worker" ? (
          <LinkRow icon="gift" tone="green" title={t("rewards.wallet.title")} path="/wallet" />
        ) : null}
        <LinkRow icon="flash" tone="amber" title={t("settings.store")} path="/store" />
      </ListGroup>
      <ListGroup>
        <LinkRow
          icon="shield-checkmark"
          tone="green"
          title={t("settings.privacy")}
          path="/settings/privacy"
        />
        <DataExportRow />
        <LinkRow
          icon="document-text"
          tone="grey"
          title={t("settings.credits")}
          path="/settings/credits"
        />
        <LinkRow
          icon="trash"
          destructive
          title={t("settings.deletion.title")}
          path="/settings/delete-account"
        />
      </ListGroup>
      <Button
        label={t("auth.signOut")}
        icon="log-out"
        variant="secondary"
        loading={isPending}
        onPress={signOut}
      />
      <AppText variant="meta" align="center">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
