const getGroupId = (entry) => entry.teamId ?? entry.siteId;

/** Groups `rows` by team; the workers of a site who have no team are one group. */
export function groupRows(rows, sites) {
  const groups = new Map();
  for (const row of rows) {
    const { entry } = row;
    const id = getGroupId(entry);
    if (!groups.has(id)) {
      const siteName = sites.find((site) => site.id === entry.siteId).name;
      groups.set(id, { id, teamName: entry.teamName, siteId: entry.siteId, siteName, rows: [] });
    }
    groups.get(id).rows.push(row);
  }
  return [...groups.values()];
}
