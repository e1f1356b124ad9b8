import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import useIsCompactHeader from "@/components/useIsCompactHeader";
import {
  FilterChips,
  FilterSheet,
  JobFeedList,
  JobFeedMap,
  useSearchFilters,
} from "@/features/jobs";

export default function JobSearchScreen() {
  const { t } = useTranslation();
  const [filters, updateFilters] = useSearchFilters();
  const [view, setView] = useState("list");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompactHeader();
  const Results = view === "list" ? JobFeedList : JobFeedMap;

  return (
    <Screen
      title={isCompact ? t("profile.tabs.search") : t("jobs.search.title")}
      scroll={false}
      right={
        <SegmentedControl
          options={[
            { value: "list", label: t("jobs.search.list"), icon: isCompact ? null : "list" },
            { value: "map", label: t("jobs.search.map"), icon: isCompact ? null : "map-outline" },
          ]}
          value={view}
          onChange={setView}
        />
      }
      toolbar={<FilterChips filters={filters} onPress={() => setIsSheetOpen(true)} />}
    >
      <Results filters={filters} onFiltersChange={updateFilters} />
      {isSheetOpen ? (
        <FilterSheet
          filters={filters}
          onApply={updateFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
