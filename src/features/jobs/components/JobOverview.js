import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Column from "@/components/Column";
import IconTile from "@/components/IconTile";
import ListenButton from "@/components/ListenButton";
import ListRow from "@/components/ListRow";
import Row from "@/components/Row";
import StatTile from "@/components/StatTile";
import TileGrid from "@/components/TileGrid";
import { formatDateRange } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

import { formatWorkerDistance, getSpokenText } from "../lib/jobText";
import JobBadges from "./JobBadges";
import JobStatusBadge from "./JobStatusBadge";

/** The terms of a job. Its seeker sees the status and the number hired instead of a distance. */
export default function JobOverview({ job }) {
  const { t } = useTranslation();
  const isOwn = job.workerView === null;
  // No-break spaces make a narrow tile wrap between the dates, not inside one.
  const dates = formatDateRange(job.startDate, job.endDate).replace(/(\d) /g, "$1\u00a0");
  const total = formatMoney(job.totalPerWorker);

  return (
    <>
      <Card>
        <ListRow
          left={<IconTile skill={job.role} size={56} />}
          title={t(`common.skillTitle.${job.role}`)}
          subtitle={`${job.siteName}, ${job.site.locality}`}
        />
        <Row wrap justify="space-between">
          <Column>
            <Row gap="xs" align="baseline">
              <AppText variant="moneyLarge">{formatMoney(job.ratePerDay)}</AppText>
              <AppText color="muted">{t("common.perDay")}</AppText>
            </Row>
            <AppText variant="meta">
              {t("jobs.detail.total", { amount: total, count: job.dayCount })}
            </AppText>
          </Column>
          <ListenButton text={getSpokenText(t, job)} />
        </Row>
        <Row wrap>
          {isOwn ? <JobStatusBadge status={job.status} /> : null}
          <Badge icon="time" label={t(`common.durationType.${job.durationType}`)} />
          <JobBadges job={job} />
        </Row>
      </Card>
      <TileGrid columns={isOwn ? 2 : 3} minTileWidth={84}>
        {isOwn ? null : (
          <StatTile
            valueVariant="cardTitle"
            icon="navigate"
            tone="blue"
            value={formatWorkerDistance(t, job.distanceKm)}
            label={t("jobs.detail.distance")}
          />
        )}
        <StatTile
          valueVariant="cardTitle"
          icon="people"
          tone="green"
          value={`${job.slotsLeft} / ${job.slots}`}
          label={t("jobs.detail.slotsLeft")}
        />
        <StatTile
          valueVariant="cardTitle"
          icon="calendar"
          tone="violet"
          value={dates}
          label={t("jobs.detail.dates")}
        />
      </TileGrid>
    </>
  );
}
