const MAX_PAGE_SIZE = 100;

/** Returns every item of a short `{ items, nextCursor }` list, for a picker. */
export default async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
