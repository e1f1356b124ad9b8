import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import PersonRow from "@/components/PersonRow";
import Row from "@/components/Row";
import { formatDateRange } from "@/utils/dates";

export default function MemberRow({ member, onPress }) {
  const { t } = useTranslation();

  return (
    <PersonRow
      name={member.name}
      subtitle={`${t(`common.skill.${member.role}`)} · ${formatDateRange(member.startDate, member.endDate)}`}
      onPress={onPress}
    >
      {member.isTeamLead ? (
        <Row>
          <Badge tone="violet" icon="flag" label={t("teams.lead")} />
        </Row>
      ) : null}
    </PersonRow>
  );
}
