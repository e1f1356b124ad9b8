import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import { HistoryCard, useWorker, useWorkerHistory, WorkerSummary } from "@/features/directory";
import { InviteSheet } from "@/features/jobs";
import { RatingSummary } from "@/features/ratings";
import SkeletonDetail from "@/components/SkeletonDetail";

export default function WorkerProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const workerQuery = useWorker(id);
  const historyQuery = useWorkerHistory(id);
  const [isInviting, setIsInviting] = useState(false);
  const worker = workerQuery.data;

  return (
    <Screen
      title={t("directory.workerTitle")}
      back
      scroll={false}
      footer={
        worker?.canInvite && (
          <Button
            label={t("jobs.invite.title")}
            icon="paper-plane"
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <PagedList
        query={worker ? historyQuery : workerQuery}
        skeleton={worker ? undefined : <SkeletonDetail />}
        onRefresh={() => invalidateTopics(["workers", "ratings"])}
        header={
          worker && (
            <>
              <WorkerSummary worker={worker} />
              <RatingSummary userId={id} />
              <SectionHeader title={t("directory.history")} />
            </>
          )
        }
        renderItem={({ item }) => <HistoryCard entry={item} />}
        empty={
          <Card>
            <EmptyState compact icon="briefcase" title={t("directory.noHistory")} />
          </Card>
        }
      />
      <InviteSheet
        visible={isInviting}
        onClose={() => setIsInviting(false)}
        workerId={id}
        workerName={worker?.name}
        skill={worker?.skill}
      />
    </Screen>
  );
}
