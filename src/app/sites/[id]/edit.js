import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import { SiteFormScreen, useSite } from "@/features/sites";
import SkeletonForm from "@/components/SkeletonForm";

export default function EditSiteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useSite(id);

  return query.data ? (
    <SiteFormScreen
      title={t("sites.edit")}
      site={query.data}
      onSaved={() => router.dismissTo(`/sites/${id}`)}
    />
  ) : (
    <Screen title={t("sites.edit")} back>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
