const WORKER_ANSWERS = [
  { topic: "unpaid", icon: "cash", tone: "green" },
  { topic: "wrongDay", icon: "calendar", tone: "amber" },
  { topic: "cannotApply", icon: "id-card", tone: "blue" },
  { topic: "checkIn", icon: "location", tone: "red" },
  { topic: "rewards", icon: "gift", tone: "violet" },
];

const SEEKER_ANSWERS = [
  { topic: "fewApplicants", icon: "people", tone: "blue" },
  { topic: "changeMark", icon: "calendar", tone: "amber" },
  { topic: "checkIn", icon: "location", tone: "red" },
];

const SHARED_ANSWERS = [
  { topic: "cash", icon: "receipt", tone: "green" },
  { topic: "cancel", icon: "close-circle", tone: "orange" },
  { topic: "offline", icon: "cloud-offline", tone: "grey" },
];

/** The common questions of `role`. Their text ships with the app, so it is there offline. */
export function getAnswers(role) {
  return [...(role === "worker" ? WORKER_ANSWERS : SEEKER_ANSWERS), ...SHARED_ANSWERS];
}
