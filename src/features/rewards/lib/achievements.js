/** `unit` marks the achievements whose progress is worth counting. */
export const ACHIEVEMENT_STYLES = {
  first_job: { icon: "hammer", tone: "orange" },
  fifty_days: { icon: "calendar", tone: "blue", unit: "count" },
  five_stars: { icon: "star", tone: "amber" },
  hundred_days: { icon: "medal", tone: "violet", unit: "count" },
  full_attendance: { icon: "checkmark-done", tone: "green" },
  hired_again: { icon: "repeat", tone: "blue" },
  ten_jobs: { icon: "construct", tone: "orange", unit: "count" },
  team_lead: { icon: "people", tone: "violet" },
  lakh_earned: { icon: "cash", tone: "green", unit: "paise" },
};

export const getFraction = ({ value, target }) => value / target;

/** Picks `count` achievements: unlocked ones, then at least one that is closest to unlocking. */
export function selectHighlights(achievements, count) {
  const unlocked = achievements.filter((achievement) => achievement.isUnlocked);
  const locked = achievements
    .filter((achievement) => !achievement.isUnlocked)
    .sort((first, second) => getFraction(second) - getFraction(first));
  const unlockedCount = locked.length > 0 ? count - 1 : count;
  return [...unlocked.slice(-unlockedCount), ...locked].slice(0, count);
}
