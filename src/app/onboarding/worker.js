import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import { useProfileForm, WorkerFields } from "@/features/profile";

export default function WorkerSetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, isPending, submit } = useProfileForm("worker", () =>
    navigation.reset({ index: 0, routes: [{ name: "onboarding/id-photo" }] }),
  );

  return (
    <Screen
      title={t("profile.setupTitle")}
      subtitle={t("profile.step", { step: 1, total: 2 })}
      back
      footer={<Button label={t("common.continue")} loading={isPending} onPress={submit} />}
    >
      <WorkerFields control={control} />
    </Screen>
  );
}
