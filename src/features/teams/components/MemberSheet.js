import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "@/assets/theme";
import Avatar from "@/components/Avatar";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/Sheet";
import useConfirm from "@/components/useConfirm";

import { useRemoveMember, useUpdateTeam } from "../hooks/teamMutations";
import MoveMemberSheet from "./MoveMemberSheet";

function MutationRow({ mutation, ...rowProps }) {
  const spinner = mutation.isPending ? <ActivityIndicator color={colors.primary} /> : null;
  return <ListRow chevron={false} right={spinner} aria-busy={mutation.isPending} {...rowProps} />;
}

export default function MemberSheet({ team, member, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isMoving, setIsMoving] = useState(false);
  const update = useUpdateTeam(team.id);
  const removal = useRemoveMember(team.id);

  function toggleLead() {
    const leadBookingId = member.isTeamLead ? null : member.bookingId;
    update.mutate({ leadBookingId }, { onSuccess: onClose });
  }

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t("teams.remove"),
      message: t("teams.removeMessage", { name: member.name }),
      confirmLabel: t("common.remove"),
      destructive: true,
    });
    if (isConfirmed) removal.mutate(member.bookingId, { onSuccess: onClose });
  }

  if (isMoving) {
    return <MoveMemberSheet team={team} member={member} onClose={onClose} />;
  }
  return (
    <Sheet
      visible
      onClose={onClose}
      title={member.name}
      subtitle={t(`common.skillTitle.${member.role}`)}
      left={<Avatar name={member.name} />}
    >
      <MutationRow
        mutation={update}
        icon="flag"
        tone="violet"
        title={member.isTeamLead ? t("teams.removeLead") : t("teams.makeLead")}
        onPress={toggleLead}
      />
      <ListRow
        icon="swap-horizontal"
        tone="blue"
        title={t("teams.move")}
        onPress={() => setIsMoving(true)}
      />
      <ListRow
        icon="calendar"
        tone="green"
        title={t("applications.openBooking")}
        onPress={() => router.push(`/bookings/${member.bookingId}`)}
      />
      <MutationRow
        mutation={removal}
        icon="person-remove"
        destructive
        title={t("teams.remove")}
        onPress={removeMember}
      />
    </Sheet>
  );
}
