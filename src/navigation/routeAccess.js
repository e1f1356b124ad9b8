const MEMBER_STAGES = ["worker", "seeker"];
const ALL_STAGES = ["signedOut", "noRole", "agent", ...MEMBER_STAGES];

const WORKER_PREFIXES = ["worker/", "profile/id-photo", "earnings", "wallet"];
const SEEKER_PREFIXES = [
  "seeker/",
  "sites/",
  "teams/",
  "workers/",
  "jobs/new",
  "jobs/[id]/edit",
  "jobs/[id]/applicants",
  "payments/run",
  "reports",
];

// The first matching prefix applies. A route that matches none is open to `MEMBER_STAGES`.
const STAGES_BY_ROUTE_PREFIX = [
  ["index", ALL_STAGES],
  ["+not-found", ALL_STAGES],
  ["(auth)/", ["signedOut"]],
  // Saving the worker's form sets the role while that form is still on screen.
  ["onboarding/worker", ["noRole", "worker"]],
  ["onboarding/id-photo", ["worker"]],
  ["onboarding/", ["noRole"]],
  ["sites/[id]/progress", MEMBER_STAGES],
  ...WORKER_PREFIXES.map((prefix) => [prefix, ["worker"]]),
  ...SEEKER_PREFIXES.map((prefix) => [prefix, ["seeker"]]),
  ["agent", ["agent"]],
];

export const START_PATH_BY_STAGE = {
  signedOut: "/phone",
  noRole: "/onboarding/role",
  worker: "/worker/home",
  seeker: "/seeker/dashboard",
  agent: "/agent",
};

function getAllowedStages(routeName) {
  const rule = STAGES_BY_ROUTE_PREFIX.find(([prefix]) => routeName.startsWith(prefix));
  return rule?.[1] ?? MEMBER_STAGES;
}

export function isMemberStage(stage) {
  return MEMBER_STAGES.includes(stage);
}

/** `routeName` is a route's name in the root stack, such as "jobs/[id]/edit". */
export function isRouteAllowed(routeName, stage) {
  return getAllowedStages(routeName).includes(stage);
}

/** Returns whether a link to `routeName` is worth opening again after sign-in. */
export function isRouteResumable(routeName) {
  return !routeName.startsWith("onboarding/") && getAllowedStages(routeName).some(isMemberStage);
}
