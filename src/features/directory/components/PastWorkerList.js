import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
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
              <AppText variant="meta">
                {t("directory.lastWorked", { date: formatDate(worker.lastWorkedDate) })}
              </AppText>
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
