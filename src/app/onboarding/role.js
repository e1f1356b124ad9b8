import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ListenButton from "@/components/ListenButton";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { useSignOut } from "@/features/auth";
import { RoleCard } from "@/features/profile";

export default function RoleScreen() {
  const { t } = useTranslation();
  const { signOut, isPending } = useSignOut();

  return (
    <Screen
      title={t("profile.role.title")}
      right={<ListenButton compact text={t("profile.role.spoken")} />}
    >
      <RoleCard
        tile={{ skill: "karigar" }}
        title={t("profile.role.worker")}
        description={t("profile.role.workerDescription")}
        onPress={() => router.push("/onboarding/worker")}
      />
      <RoleCard
        tile={{ icon: "business", tone: "blue" }}
        title={t("profile.role.seeker")}
        description={t("profile.role.seekerDescription")}
        onPress={() => router.push("/onboarding/seeker")}
      />
      <Notice message={t("profile.role.permanent")} />
      <Button
        variant="ghost"
        label={t("auth.useAnotherNumber")}
        loading={isPending}
        onPress={signOut}
      />
    </Screen>
  );
}
