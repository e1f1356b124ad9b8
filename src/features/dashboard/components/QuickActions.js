import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import ActionTile from "@/components/ActionTile";
import Card from "@/components/Card";
import TileGrid from "@/components/TileGrid";

export default function QuickActions() {
  const { t } = useTranslation();
  const actions = [
    { icon: "add-circle", tone: "orange", label: t("sites.postJob"), route: "/jobs/new" },
    { icon: "search", tone: "blue", label: t("directory.title"), route: "/workers" },
    { icon: "people", tone: "violet", label: t("teams.title"), route: "/teams" },
    { icon: "document-text", tone: "green", label: t("dashboard.reports"), route: "/reports" },
  ];

  return (
    <Card>
      <TileGrid columns={actions.length} minTileWidth={56}>
        {actions.map(({ route, ...tileProps }) => (
          <ActionTile key={route} {...tileProps} onPress={() => router.push(route)} />
        ))}
      </TileGrid>
    </Card>
  );
}
