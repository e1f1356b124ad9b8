import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";
import PersonRow from "@/components/PersonRow";
import StatTile from "@/components/StatTile";
import TileGrid from "@/components/TileGrid";
import { formatMoney, formatNumber } from "@/utils/money";

import WorkerBadges from "./WorkerBadges";

export default function WorkerSummary({ worker }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <PersonRow
          name={worker.name}
          avatarSize={64}
          subtitle={t(`common.skillTitle.${worker.skill}`)}
        >
          {worker.locality ? <MetaItem icon="location" label={worker.locality} /> : null}
        </PersonRow>
        <WorkerBadges worker={worker}>
          {worker.verification === "verified" ? (
            <Badge tone="green" icon="shield-checkmark" label={t("common.verified")} />
          ) : (
            <Badge tone="amber" icon="time" label={t("directory.unverified")} />
          )}
        </WorkerBadges>
      </Card>
      <TileGrid minTileWidth={72}>
        <StatTile
          icon="wallet"
          tone="orange"
          value={formatMoney(worker.dailyRate)}
          label={t("directory.dailyRate")}
        />
        <StatTile
          icon="construct"
          tone="blue"
          value={t("common.yearCount", { count: worker.experienceYears })}
          label={t("directory.experience")}
        />
        <StatTile
          icon="calendar"
          tone="green"
          value={formatNumber(worker.completedDays)}
          label={t("directory.daysWorked")}
        />
      </TileGrid>
    </>
  );
}
