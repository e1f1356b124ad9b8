import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { CategorySwitches, PushPermissionPrompt } from "@/features/notifications";

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t("notifications.settings")} back>
      <PushPermissionPrompt permanent />
      <CategorySwitches />
      <Notice message={t("notifications.settingsHint")} />
    </Screen>
  );
}
