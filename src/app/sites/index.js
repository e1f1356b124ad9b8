import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import { SiteCard, useSites } from "@/features/sites";

export default function SitesScreen() {
  const { t } = useTranslation();
  const query = useSites();

  return (
    <Screen
      title={t("sites.title")}
      back
      scroll={false}
      footer={
        <Button label={t("sites.add")} icon="add" onPress={() => router.push("/sites/new")} />
      }
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => <SiteCard site={item} />}
        empty={
          <EmptyState icon="business" title={t("sites.empty")} message={t("sites.emptyMessage")} />
        }
      />
    </Screen>
  );
}
