import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import PersonRow from "@/components/PersonRow";
import Screen from "@/components/Screen";
import { PostProgressButton, ProgressEntry, ProgressHero, useSiteProgress } from "@/features/sites";
import SkeletonList from "@/components/SkeletonList";

function ProgressHeader({ site }) {
  return (
    <>
      <ProgressHero percent={site.progressPct} />
      {site.canPost ? null : (
        <Card>
          <PersonRow
            name={site.seekerName}
            onPress={() => router.push(`/seekers/${site.seekerId}`)}
          />
        </Card>
      )}
    </>
  );
}

export default function SiteProgressScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { siteQuery, updatesQuery } = useSiteProgress(id);
  const site = siteQuery.data;

  return (
    <Screen
      title={t("sites.progress.title")}
      subtitle={site?.name}
      back
      scroll={false}
      footer={site?.canPost && <PostProgressButton site={site} />}
    >
      <PagedList
        query={updatesQuery}
        header={site && <ProgressHeader site={site} />}
        skeleton={<SkeletonList variant="row" count={3} hero={!site} />}
        onRefresh={() => invalidateTopics(["sites"])}
        renderItem={({ item, index }) => (
          <ProgressEntry
            update={item}
            isLatest={index === 0}
            isOldest={index === updatesQuery.items.length - 1}
          />
        )}
        empty={
          <EmptyState
            icon="trending-up"
            title={t("sites.progress.empty")}
            message={site?.canPost ? t("sites.progress.emptyMessage") : undefined}
          />
        }
      />
    </Screen>
  );
}
