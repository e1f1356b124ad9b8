import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Chip from "@/components/Chip";
import HorizontalScroll from "@/components/HorizontalScroll";
import Notice from "@/components/Notice";
import PagedList from "@/components/PagedList";

import RosterGroupHeader from "./RosterGroupHeader";
import RosterRow from "./RosterRow";

/** The rows under their team headings. `selectedGroup` narrows the list to one of `groups`. */
export default function RosterList({
  query,
  date,
  groups,
  selectedGroup,
  onSelectGroup,
  unconfirmedSite,
  empty,
}) {
  const { t } = useTranslation();
  const teams = groups.filter(({ teamName }) => teamName);
  const items = (selectedGroup ? [selectedGroup] : groups).flatMap((group) => [
    { id: group.id, group },
    ...group.rows.map((row) => ({ id: row.entry.bookingId, row })),
  ]);

  function renderItem({ item: { row, group } }) {
    if (row) return <RosterRow {...row} date={date} />;
    // A site that uses no teams has nobody to call unassigned.
    const hasTeams = teams.some(({ siteId }) => siteId === group.siteId);
    const title = hasTeams ? (group.teamName ?? t("attendance.unassigned")) : group.siteName;
    return (
      <RosterGroupHeader title={title} subtitle={hasTeams && group.siteName} rows={group.rows} />
    );
  }

  const teamFilter = groups.length > 1 && teams.length > 0 && (
    <HorizontalScroll>
      <Chip label={t("common.all")} selected={!selectedGroup} onPress={() => onSelectGroup(null)} />
      {teams.map((team) => (
        <Chip
          key={team.id}
          label={team.teamName}
          selected={team === selectedGroup}
          onPress={() => onSelectGroup(team.id)}
        />
      ))}
    </HorizontalScroll>
  );

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={renderItem}
      header={teamFilter}
      footer={
        unconfirmedSite ? (
          <Notice
            icon="location"
            message={t("attendance.siteUnconfirmed", { site: unconfirmedSite.name })}
            actionLabel={t("sites.position.set")}
            onAction={() => router.push(`/sites/${unconfirmedSite.id}/edit`)}
          />
        ) : null
      }
      empty={empty}
    />
  );
}
