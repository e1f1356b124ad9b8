import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import DetailRow from "@/components/DetailRow";
import Divider from "@/components/Divider";
import Sheet from "@/components/Sheet";
import StatTile from "@/components/StatTile";
import TileGrid from "@/components/TileGrid";
import { formatMoney } from "@/utils/money";

import HeadcountTile from "./HeadcountTile";

export default function SiteFigures({ site }) {
  const { t } = useTranslation();
  const [isCostOpen, setIsCostOpen] = useState(false);
  const { amount, lines } = site.labourCost;

  return (
    <>
      <TileGrid columns={2}>
        <HeadcountTile
          headcount={site.headcount}
          onPress={() => router.dismissTo(`/seeker/attendance?siteId=${site.id}`)}
        />
        <StatTile
          icon="wallet"
          tone="orange"
          value={formatMoney(amount)}
          label={t("sites.labourCost")}
          onPress={lines.length > 0 ? () => setIsCostOpen(true) : undefined}
        />
      </TileGrid>
      <Sheet
        visible={isCostOpen}
        onClose={() => setIsCostOpen(false)}
        title={t("sites.labourCost")}
        subtitle={site.name}
      >
        <Card variant="inset" gap="sm">
          {lines.map((line) => (
            <DetailRow
              key={`${line.role}-${line.ratePerDay}`}
              label={`${t(`common.skill.${line.role}`)} · ${t("common.dayCount", { count: line.days })} × ${formatMoney(line.ratePerDay)}`}
              value={formatMoney(line.amount)}
            />
          ))}
          <Divider />
          <DetailRow total label={t("sites.total")} value={formatMoney(amount)} />
        </Card>
      </Sheet>
    </>
  );
}
