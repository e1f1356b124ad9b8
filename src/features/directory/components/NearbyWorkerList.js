import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Column from "@/components/Column";
import EmptyState from "@/components/EmptyState";
import MetaItem from "@/components/MetaItem";
import PagedList from "@/components/PagedList";
import SectionHeader from "@/components/SectionHeader";

import { useNearbyWorkers } from "../hooks/directoryQueries";
import { RADII_KM } from "../lib/filters";
import WorkerBadges from "./WorkerBadges";
import WorkerFilterBar from "./WorkerFilterBar";
import WorkerRow from "./WorkerRow";
import { formatWorkerDistance } from "@/features/jobs";

export default function NearbyWorkerList({ filters, onFiltersChange }) {
  const { t } = useTranslation();
  const query = useNearbyWorkers(filters);
  const widerRadiusKm = RADII_KM.find((radiusKm) => radiusKm > filters.radiusKm);
  const firstOtherSkillIndex = query.items.findIndex(
    (worker) => filters.skill && worker.skill !== filters.skill,
  );

  function renderWorker({ item: worker, index }) {
    const distance = formatWorkerDistance(t, worker.distanceKm);
    return (
      <Column gap="md">
        {index === firstOtherSkillIndex ? (
          <SectionHeader title={t("applications.otherSkills")} />
        ) : null}
        <Card gap="sm" onPress={() => router.push(`/workers/${worker.id}`)}>
          <WorkerRow worker={worker} detail={<MetaItem icon="navigate" label={distance} />} />
          <WorkerBadges worker={worker} />
        </Card>
      </Column>
    );
  }

  return (
    <PagedList
      query={query}
      header={<WorkerFilterBar filters={filters} onChange={onFiltersChange} />}
      renderItem={renderWorker}
      empty={
        <EmptyState
          icon="search"
          tone="blue"
          title={t("directory.empty")}
          message={t("directory.emptyMessage")}
          actionLabel={
            widerRadiusKm &&
            t("directory.widen", { distance: t("common.kilometers", { distance: widerRadiusKm }) })
          }
          onAction={() => onFiltersChange({ ...filters, radiusKm: widerRadiusKm })}
        />
      }
    />
  );
}
