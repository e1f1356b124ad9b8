import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";
import { PositionPicker } from "@/features/map";
import {
  JobOverviewList,
  PostProgressButton,
  ProgressHero,
  SiteFigures,
  useSite,
} from "@/features/sites";
import { SiteTeams } from "@/features/teams";

function SiteContent({ site, onEdit }) {
  const { t } = useTranslation();

  return (
    <>
      <ProgressHero
        percent={site.progressPct}
        action={
          <Button
            variant="inverse"
            size="small"
            label={t("sites.progress.updates")}
            onPress={() => router.push(`/sites/${site.id}/progress`)}
          />
        }
      />
      {site.isPositionConfirmed ? null : (
        <Notice
          tone="amber"
          message={t("sites.position.unconfirmed")}
          actionLabel={t("sites.position.set")}
          onAction={onEdit}
        />
      )}
      <SiteFigures site={site} />
      <SiteTeams siteId={site.id} />
      <SectionHeader
        title={t("sites.jobs")}
        actionLabel={t("sites.postJob")}
        onAction={() => router.push(`/jobs/new?siteId=${site.id}`)}
      />
      {site.jobs.length > 0 ? (
        <JobOverviewList jobs={site.jobs} />
      ) : (
        <Card>
          <AppText color="muted">{t("sites.noJobs")}</AppText>
        </Card>
      )}
      <SectionHeader title={t("sites.address")} />
      <AppText selectable>{`${site.address}, ${site.pinCode}`}</AppText>
      {site.isPositionConfirmed ? <PositionPicker value={site} readOnly /> : null}
    </>
  );
}

export default function SiteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useSite(id);
  const site = query.data;
  const openForm = () => router.push(`/sites/${id}/edit`);

  return (
    <Screen
      title={site?.name ?? t("sites.site")}
      subtitle={site?.locality}
      back
      right={site && <IconButton icon="pencil" label={t("sites.edit")} onPress={openForm} />}
      footer={site && <PostProgressButton site={site} />}
      onRefresh={() => invalidateTopics(["sites", "teams"])}
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} hero />}>
        {() => <SiteContent site={site} onEdit={openForm} />}
      </QueryView>
    </Screen>
  );
}
