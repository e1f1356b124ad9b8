import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Column from "@/components/Column";
import MetaItem from "@/components/MetaItem";
import ProgressBar from "@/components/ProgressBar";
import Row from "@/components/Row";

import HeadcountBadge from "./HeadcountBadge";

export default function SiteCard({ site }) {
  const { t } = useTranslation();
  const teamCount = site.teamCount > 0 && t("sites.teamCount", { count: site.teamCount });

  return (
    <Card gap="sm" onPress={() => router.push(`/sites/${site.id}`)}>
      <Row wrap>
        <Column style={styles.names}>
          <AppText variant="cardTitle">{site.name}</AppText>
          <AppText variant="meta">{[site.locality, teamCount].filter(Boolean).join(" · ")}</AppText>
        </Column>
        <HeadcountBadge headcount={site.headcount} />
      </Row>
      {site.isPositionConfirmed ? null : (
        <MetaItem icon="location" color="warning" label={t("sites.position.set")} />
      )}
      <ProgressBar percent={site.progressPct} label={t("sites.progress.title")} showPercent />
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexBasis: 140 },
});
