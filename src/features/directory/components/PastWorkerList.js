import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import MetaItem from "@/components/MetaItem";
import PagedList from "@/components/PagedList";
import { formatDate } from "@/utils/dates";

import { usePastWorkers } from "../hooks/directoryQueries";
import RehireButton from "./RehireButton";
import WorkerBadges from "./WorkerBadges";
import WorkerRow from "./WorkerRow";

export default function PastWorkerList() {
  const { t } = useTranslation();
  const query = usePastWorkers();

  return (
    <PagedList
      query={query}
      renderItem={({ item: worker }) => (
        <Card>
          <WorkerRow
            worker={worker}
            detail={
              <MetaItem
                icon="calendar"
                label={t("directory.lastWorked", { date: formatDate(worker.lastWorkedDate) })}
              />
            }
            onPress={() => router.push(`/workers/${worker.id}`)}
          />
          <WorkerBadges worker={worker} />
          <RehireButton worker={worker} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="repeat"
          tone="blue"
          title={t("directory.noPastWorkers")}
          message={t("directory.noPastWorkersMessage")}
        />
      }
    />
  );
}
