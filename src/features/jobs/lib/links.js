/** The worker directory, filtered to the skill and the site of `job`. */
export function getWorkerSearchHref({ role, siteId }) {
  return `/workers?skill=${role}&siteId=${siteId}`;
}
