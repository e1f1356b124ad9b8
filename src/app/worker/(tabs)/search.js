import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import useIsNarrowLayout from "@/components/useIsNarrowLayout";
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
  const isNarrow = useIsNarrowLayout();
  const Results = view === "list" ? JobFeedList : JobFeedMap;

  return (
    <Screen
      title={t("jobs.search.title")}
      scroll={false}
      right={
        <SegmentedControl
          options={[
            { value: "list", label: t("jobs.search.list"), icon: isNarrow ? null : "list" },
            { value: "map", label: t("jobs.search.map"), icon: isNarrow ? null : "map-outline" },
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
