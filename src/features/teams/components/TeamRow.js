import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/ListRow";

export default function TeamRow({ team }) {
  const { t } = useTranslation();
  const details = [
    t("common.workerCount", { count: team.memberCount }),
    team.leadName && t("teams.ledBy", { name: team.leadName }),
  ];

  return (
    <ListRow
      icon="people"
      tone="violet"
      title={team.name}
      subtitle={details.filter(Boolean).join(" · ")}
      onPress={() => router.push(`/teams/${team.id}`)}
    />
  );
}
