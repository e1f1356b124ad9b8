import { addDays, countDays, getToday } from "@/utils/dates";

const DEFAULT_DAY_COUNTS = { daily: 1, weekly: 6, project: 30 };

export function getEndDate(startDate, dayCount) {
  return addDays(startDate, Math.max(dayCount, 1) - 1);
}

export function getDefaultEndDate(startDate, durationType) {
  return getEndDate(startDate, DEFAULT_DAY_COUNTS[durationType]);
}

export function getNewJobValues(siteId) {
  const tomorrow = addDays(getToday(), 1);
  return {
    siteId: siteId ?? null,
    role: "helper",
    durationType: "daily",
    startDate: tomorrow,
    endDate: tomorrow,
    slots: 1,
    ratePerDay: null,
    description: "",
  };
}

export function getEditValues(job) {
  const { siteId, role, durationType, startDate, endDate, slots, ratePerDay, description } = job;
  return { siteId, role, durationType, startDate, endDate, slots, ratePerDay, description };
}

/** The same job, as long as before, from tomorrow. */
export function getRepostValues(job) {
  const startDate = addDays(getToday(), 1);
  const endDate = getEndDate(startDate, countDays(job.startDate, job.endDate));
  return { ...getEditValues(job), startDate, endDate };
}
