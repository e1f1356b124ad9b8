import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import SelectField from "@/components/SelectField";
import { formatWeekdayDate } from "@/utils/dates";

import { useRoster } from "../hooks/useRoster";
import useToday from "../hooks/useToday";
import { parseDateParameter } from "../lib/dates";
import { groupRows } from "../lib/roster";
import DateStrip from "./DateStrip";
import RosterFooter from "./RosterFooter";
import RosterList from "./RosterList";

const ALL_SITES = "";

function EmptyRoster({ hasOtherSites, onShowAllSites }) {
  const { t } = useTranslation();
  const action = hasOtherSites
    ? { actionLabel: t("attendance.allSites"), onAction: onShowAllSites }
    : {
        message: t("attendance.empty.message"),
        actionLabel: t("attendance.empty.action"),
        actionIcon: "add",
        onAction: () => router.push("/jobs/new"),
      };
  return <EmptyState icon="people" title={t("attendance.empty.title")} {...action} />;
}

/** An empty `siteId` shows every site, and an empty `date` follows today. */
export default function RosterScreen({ siteId = ALL_SITES, date: dateParameter, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const requestedDate = parseDateParameter(dateParameter);
  const date = requestedDate < today ? requestedDate : today;
  const { query, rows, sites } = useRoster(date);
  const [groupId, setGroupId] = useState(null);

  const isSiteShown = (id) => siteId === ALL_SITES || id === siteId;
  const siteRows = rows.filter(({ entry }) => isSiteShown(entry.siteId));
  const groups = groupRows(siteRows, sites);
  const selectedGroup = groups.find(({ id }) => id === groupId);

  const siteSelect = (
    <SelectField
      compact
      label={t("attendance.site")}
      value={siteId}
      options={[
        { value: ALL_SITES, label: t("attendance.allSites") },
        ...sites.map((site) => ({ value: site.id, label: site.name })),
      ]}
      onChange={(nextSiteId) => onChange({ siteId: nextSiteId })}
    />
  );

  return (
    <Screen
      title={t("attendance.title")}
      subtitle={formatWeekdayDate(date)}
      right={sites.length > 1 ? siteSelect : null}
      toolbar={
        <DateStrip
          value={date}
          today={today}
          onChange={(nextDate) => onChange({ date: nextDate === today ? "" : nextDate })}
        />
      }
      footer={
        siteRows.length > 0 ? (
          <RosterFooter rows={selectedGroup?.rows ?? siteRows} date={date} />
        ) : null
      }
      scroll={false}
    >
      <RosterList
        query={query}
        date={date}
        groups={groups}
        selectedGroup={selectedGroup}
        onSelectGroup={setGroupId}
        unconfirmedSite={sites.find((site) => isSiteShown(site.id) && !site.isPositionConfirmed)}
        empty={
          <EmptyRoster
            hasOtherSites={rows.length > 0}
            onShowAllSites={() => onChange({ siteId: ALL_SITES })}
          />
        }
      />
    </Screen>
  );
}
