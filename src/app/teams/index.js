import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Column from "@/components/Column";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";
import { NewTeamSheet, TeamRow, useTeams } from "@/features/teams";

export default function TeamsScreen() {
  const { t } = useTranslation();
  const query = useTeams();
  const teams = query.data ?? [];
  const [isCreating, setIsCreating] = useState(false);

  function renderTeam({ item, index }) {
    const isFirstOfSite = item.siteId !== teams[index - 1]?.siteId;
    return (
      <Column gap="md">
        {isFirstOfSite ? <SectionHeader title={item.siteName} /> : null}
        <Card>
          <TeamRow team={item} />
        </Card>
      </Column>
    );
  }

  return (
    <Screen
      title={t("teams.title")}
      back
      scroll={false}
      footer={<Button label={t("teams.add")} icon="add" onPress={() => setIsCreating(true)} />}
    >
      <PagedList
        query={query}
        items={teams}
        renderItem={renderTeam}
        skeleton={<SkeletonList variant="row" />}
        empty={
          <EmptyState
            icon="people"
            tone="violet"
            title={t("teams.empty")}
            message={t("teams.emptyMessage")}
          />
        }
      />
      <NewTeamSheet visible={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
