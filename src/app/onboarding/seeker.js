import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import { SeekerFields, useProfileForm } from "@/features/profile";

export default function SeekerSetupScreen() {
  const { t } = useTranslation();
  // Saving sets the role, and the route guard then opens the dashboard.
  const { control, isPending, submit } = useProfileForm("seeker");

  return (
    <Screen
      title={t("profile.setupTitle")}
      back
      footer={<Button label={t("common.continue")} loading={isPending} onPress={submit} />}
    >
      <SeekerFields control={control} />
    </Screen>
  );
}
