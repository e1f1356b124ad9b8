import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import { getInitialFilters, NearbyWorkerList, PastWorkerList } from "@/features/directory";

export default function WorkersScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [tab, setTab] = useState("nearby");
  const [filters, setFilters] = useState(getInitialFilters(params));
  const tabs = [
    { value: "nearby", label: t("directory.nearby") },
    { value: "past", label: t("directory.workedForYou") },
  ];

  return (
    <Screen
      title={t("directory.title")}
      back
      scroll={false}
      toolbar={
        <SegmentedControl
          aria-label={t("directory.title")}
          options={tabs}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === "nearby" ? (
        <NearbyWorkerList filters={filters} onFiltersChange={setFilters} />
      ) : (
        <PastWorkerList />
      )}
    </Screen>
  );
}
