import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import { CandidateRow, useAddMembers, useCandidates, useTeam } from "@/features/teams";

export default function AddMembersScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { data: team } = useTeam(id);
  const query = useCandidates(id);
  const mutation = useAddMembers();
  const [isSelectedById, setIsSelectedById] = useState({});
  const selection = query.items.filter(({ bookingId }) => isSelectedById[bookingId]);
  const hasReassignment = team && selection.some(({ siteId }) => siteId !== team.siteId);

  function addMembers() {
    mutation.mutate(
      { teamId: id, bookingIds: selection.map(({ bookingId }) => bookingId) },
      { onSuccess: () => router.dismissTo(`/teams/${id}`) },
    );
  }

  const footer = (
    <>
      {hasReassignment ? (
        <Notice message={t("teams.reassignNotice", { site: team.siteName })} />
      ) : null}
      <Button
        label={
          selection.length > 0
            ? t("teams.addSelected", { count: selection.length })
            : t("teams.addMembers")
        }
        disabled={selection.length === 0}
        loading={mutation.isPending}
        onPress={addMembers}
      />
    </>
  );

  return (
    <Screen
      title={t("teams.addMembers")}
      subtitle={team?.name}
      back
      scroll={false}
      footer={query.items.length > 0 && footer}
    >
      <PagedList
        query={query}
        keyExtractor={(candidate) => candidate.bookingId}
        skeleton={<SkeletonList variant="row" />}
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            siteId={team?.siteId}
            isSelected={isSelectedById[item.bookingId]}
            onChange={(value) => setIsSelectedById({ ...isSelectedById, [item.bookingId]: value })}
          />
        )}
        empty={
          <EmptyState
            icon="person-add"
            tone="violet"
            title={t("teams.noCandidates")}
            message={t("teams.noCandidatesMessage")}
            actionLabel={t("sites.postJob")}
            onAction={() =>
              router.push({ pathname: "/jobs/new", params: { siteId: team?.siteId } })
            }
          />
        }
      />
    </Screen>
  );
}
