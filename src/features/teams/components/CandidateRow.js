import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import Checkbox from "@/components/Checkbox";
import MetaItem from "@/components/MetaItem";
import Avatar from "@/components/Avatar";
import ListRow from "@/components/ListRow";
import useIsNarrowLayout from "@/components/useIsNarrowLayout";

export default function CandidateRow({ candidate, siteId, isSelected, onChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const teamName = candidate.teamName ?? t("teams.noTeam");

  return (
    <Card>
      <Checkbox value={isSelected} onChange={onChange}>
        <ListRow
          left={isNarrow ? null : <Avatar name={candidate.name} />}
          title={candidate.name}
          subtitle={`${t(`common.skill.${candidate.role}`)} · ${teamName}`}
        >
          {candidate.siteId === siteId ? null : (
            <MetaItem icon="business" label={candidate.siteName} color="warning" />
          )}
        </ListRow>
      </Checkbox>
    </Card>
  );
}
