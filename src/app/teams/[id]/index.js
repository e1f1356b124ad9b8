import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import { EditTeamButton, MemberRow, MemberSheet, useTeam } from "@/features/teams";

export default function TeamScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useTeam(id);
  const team = query.data;
  const [openMember, setOpenMember] = useState(null);

  return (
    <Screen
      title={team?.name ?? t("bookings.team")}
      subtitle={
        team && `${team.siteName} · ${t("common.workerCount", { count: team.memberCount })}`
      }
      back
      right={team && <EditTeamButton team={team} />}
      scroll={false}
      footer={
        team && (
          <Button
            label={t("teams.addMembers")}
            icon="person-add"
            onPress={() => router.push(`/teams/${id}/add`)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={team?.members ?? []}
        keyExtractor={(member) => member.bookingId}
        skeleton={<SkeletonList variant="row" />}
        renderItem={({ item }) => (
          <Card>
            <MemberRow member={item} onPress={() => setOpenMember(item)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people"
            tone="violet"
            title={t("teams.noMembers")}
            message={t("teams.noMembersMessage")}
          />
        }
      />
      {openMember ? (
        <MemberSheet team={team} member={openMember} onClose={() => setOpenMember(null)} />
      ) : null}
    </Screen>
  );
}
