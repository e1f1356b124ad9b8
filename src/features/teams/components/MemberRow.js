import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Badge from "@/components/Badge";
import PersonRow from "@/components/PersonRow";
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
        <Badge tone="violet" icon="flag" label={t("teams.lead")} style={styles.badge} />
      ) : null}
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
