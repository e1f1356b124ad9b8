import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import OptionGroup from "@/components/OptionGroup";
import QueryView from "@/components/QueryView";
import Sheet from "@/components/Sheet";

import { useAddMembers } from "../hooks/teamMutations";
import { useTeams } from "../hooks/teamQueries";
import NewTeamSheet from "./NewTeamSheet";

export default function MoveMemberSheet({ team, member, onClose }) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const mutation = useAddMembers();
  const [targetId, setTargetId] = useState(null);
  const [isCreating, setIsCreating] = useState(false);
  const otherTeams = teamsQuery.data?.filter(({ id }) => id !== team.id) ?? [];
  const target = otherTeams.find(({ id }) => id === targetId);

  function moveMember() {
    mutation.mutate({ teamId: targetId, bookingIds: [member.bookingId] }, { onSuccess: onClose });
  }

  if (isCreating) {
    return <NewTeamSheet visible onClose={onClose} />;
  }
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t("teams.move")}
      subtitle={member.name}
      footer={
        <>
          {target && target.siteId !== team.siteId ? (
            <Notice message={t("teams.reassignNotice", { site: target.siteName })} />
          ) : null}
          {otherTeams.length > 0 ? (
            <Button
              label={t("common.confirm")}
              disabled={!target}
              loading={mutation.isPending}
              onPress={moveMember}
            />
          ) : null}
        </>
      }
    >
      <QueryView query={teamsQuery} compact>
        {() =>
          otherTeams.length > 0 ? (
            <OptionGroup
              options={otherTeams.map(({ id, name, siteName }) => ({
                value: id,
                label: name,
                description: siteName,
                icon: "people",
              }))}
              value={targetId}
              onChange={setTargetId}
            />
          ) : (
            <EmptyState
              compact
              icon="people"
              tone="violet"
              title={t("teams.noOtherTeam")}
              actionLabel={t("teams.add")}
              onAction={() => setIsCreating(true)}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
