export const ID_STATUS_STYLES = {
  missing: { tone: "amber", icon: "id-card" },
  pending: { tone: "blue", icon: "time" },
  rejected: { tone: "red", icon: "alert-circle" },
  verified: { tone: "green", icon: "shield-checkmark" },
};

/** Returns the worker's `verification`, or "missing" when there is no photo to check. */
export function getIdStatus({ verification, hasIdPhoto }) {
  return verification === "pending" && !hasIdPhoto ? "missing" : verification;
}
