import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Checkbox from "@/components/Checkbox";
import MetaItem from "@/components/MetaItem";
import PersonRow from "@/components/PersonRow";

export default function CandidateRow({ candidate, siteId, isSelected, onChange }) {
  const { t } = useTranslation();
  const teamName = candidate.teamName ?? t("teams.noTeam");

  return (
    <Card>
      <Checkbox value={isSelected} onChange={onChange}>
        <PersonRow
          name={candidate.name}
          subtitle={`${t(`common.skill.${candidate.role}`)} · ${teamName}`}
        >
          {candidate.siteId === siteId ? null : (
            <MetaItem icon="business" label={candidate.siteName} color="warning" />
          )}
        </PersonRow>
      </Checkbox>
    </Card>
  );
}
