import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import ListGroup from "@/components/ListGroup";
import QueryView from "@/components/QueryView";
import SectionHeader from "@/components/SectionHeader";
import SkeletonList from "@/components/SkeletonList";

import { useTeams } from "../hooks/teamQueries";
import NewTeamSheet from "./NewTeamSheet";
import TeamRow from "./TeamRow";

export default function SiteTeams({ siteId }) {
  const { t } = useTranslation();
  const query = useTeams(siteId);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <SectionHeader
        title={t("teams.title")}
        actionLabel={t("teams.add")}
        onAction={() => setIsCreating(true)}
      />
      <QueryView query={query} skeleton={<SkeletonList count={1} variant="row" />} compact>
        {(teams) =>
          teams.length > 0 ? (
            <ListGroup>
              {teams.map((team) => (
                <TeamRow key={team.id} team={team} />
              ))}
            </ListGroup>
          ) : (
            <Card>
              <AppText color="muted">{t("teams.emptyMessage")}</AppText>
            </Card>
          )
        }
      </QueryView>
      <NewTeamSheet visible={isCreating} onClose={() => setIsCreating(false)} siteId={siteId} />
    </>
  );
}
