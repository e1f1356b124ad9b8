import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Screen from "@/components/Screen";
import { showToast } from "@/components/toast";
import { ProfileSummary, SeekerFields, useProfileForm, WorkerFields } from "@/features/profile";
import useMe from "@/hooks/useMe";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { control, isPending, submit } = useProfileForm(me.role, () => {
    showToast(t("common.saved"));
    router.back();
  });

  return (
    <Screen
      title={t("profile.title")}
      back
      footer={<Button label={t("common.save")} loading={isPending} onPress={submit} />}
    >
      <ProfileSummary user={me} />
      {me.role === "worker" ? (
        <WorkerFields control={control} hasUpiField />
      ) : (
        <SeekerFields control={control} />
      )}
    </Screen>
  );
}
