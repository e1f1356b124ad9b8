import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { shadows, spacing } from "@/assets/theme";
import Card from "@/components/Card";
import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";
import { usePinCode } from "@/features/geo";
import { MarkerMap } from "@/features/map";
import useMe from "@/hooks/useMe";
import { formatMoney } from "@/utils/money";

import useJobFeed from "../hooks/useJobFeed";
import { formatWorkerDistance, getJobTerms, getJobTitle } from "../lib/jobText";
import FeedEmptyState from "./FeedEmptyState";
import JobCard from "./JobCard";
import LoadMoreButton from "./LoadMoreButton";

const PAGE_SIZE = 100;

function createMarker(t, job) {
  const distance = formatWorkerDistance(t, job.distanceKm);
  return {
    id: job.id,
    lat: job.lat,
    lng: job.lng,
    label: formatMoney(job.ratePerDay),
    accessibilityLabel: `${getJobTitle(t, job)}, ${getJobTerms(t, job)}, ${distance}`,
  };
}

function SelectedJobs({ jobs, pinCode }) {
  const { width } = useWindowDimensions();
  // With several jobs the next card shows at the edge, as a hint to swipe.
  const cardWidth = width - 2 * spacing.gutter - (jobs.length > 1 ? spacing.lg : 0);
  return (
    <FlatList
      horizontal
      data={jobs}
      renderItem={({ item }) => (
        <JobCard job={item} pinCode={pinCode} style={[shadows.floating, { width: cardWidth }]} />
      )}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      contentContainerStyle={styles.cards}
    />
  );
}

export default function JobFeedMap({ filters, onFiltersChange }) {
  const { t } = useTranslation();
  const me = useMe();
  const { data: searchedArea } = usePinCode(filters.pinCode);
  const query = useJobFeed({ ...filters, limit: PAGE_SIZE });
  const [selectedIds, setSelectedIds] = useState([]);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const markers = useMemo(() => query.items.map((job) => createMarker(t, job)), [query.items, t]);
  const selectedJobs = query.items.filter((job) => selectedIds.includes(job.id));
  const { lat, lng } = searchedArea ?? me;

  return (
    <View style={styles.container}>
      <MarkerMap
        center={{ lat, lng }}
        radiusKm={filters.radiusKm}
        markers={markers}
        selectedId={selectedJobs[0]?.id ?? null}
        onSelect={setSelectedIds}
        bottomInset={overlayHeight}
      />
      <LoadMoreButton query={query} style={styles.loadMore} />
      <View
        style={styles.overlay}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {selectedJobs.length > 0 ? (
          <SelectedJobs key={selectedJobs[0].id} jobs={selectedJobs} pinCode={filters.pinCode} />
        ) : null}
        {query.items.length === 0 ? (
          <Card style={styles.status}>
            <QueryView query={query} skeleton={<SkeletonList count={1} variant="row" />} compact>
              {() => <FeedEmptyState filters={filters} onChange={onFiltersChange} size="banner" />}
            </QueryView>
          </Card>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.sm },
  loadMore: { position: "absolute", top: spacing.md, alignSelf: "center" },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0 },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  status: { margin: spacing.gutter, padding: 0 },
});
