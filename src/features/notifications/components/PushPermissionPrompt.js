import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import usePreference from "@/hooks/usePreference";
import useSession from "@/hooks/useSession";
import { useServices } from "@/services/ServicesContext";

import usePushPermission from "../hooks/usePushPermission";

/** Says what alerts are for before the phone asks. A `permanent` one cannot be dismissed. */
export default function PushPermissionPrompt({ permanent = false }) {
  const { t } = useTranslation();
  const { stage } = useSession();
  const { openSettings } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = usePreference("isPushPromptDismissed");
  if (!permission || permission === "granted" || (isDismissed && !permanent)) return null;
  const isBlocked = permission === "blocked";

  return (
    <Card>
      <ListRow
        icon="notifications"
        tone="amber"
        title={t("notifications.prompt.title")}
        subtitle={
          stage === "worker" ? t("notifications.prompt.worker") : t("notifications.prompt.seeker")
        }
      />
      <ButtonRow>
        {permanent ? null : (
          <Button
            label={t("notifications.prompt.later")}
            variant="secondary"
            size="small"
            flex={1}
            onPress={() => setIsDismissed(true)}
          />
        )}
        <Button
          label={isBlocked ? t("common.openSettings") : t("notifications.prompt.allow")}
          variant="tonal"
          size="small"
          flex={1}
          onPress={isBlocked ? openSettings : requestPermission}
        />
      </ButtonRow>
    </Card>
  );
}
