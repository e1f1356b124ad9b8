import { formatDatePattern, formatDateRange } from "@/utils/dates";
import { formatDistance } from "@/utils/distance";
import { formatMoney } from "@/utils/money";

/** A worker's position is a PIN code's point, so metres would be false precision. */
export function formatWorkerDistance(t, distanceKm) {
  return distanceKm < 1 ? t("jobs.underOneKm") : formatDistance(distanceKm);
}

export function getJobTitle(t, job) {
  return `${t(`common.skill.${job.role}`)} · ${job.siteName}`;
}

export function getJobTerms(t, job) {
  const rate = t("common.ratePerDay", { amount: formatMoney(job.ratePerDay) });
  return `${formatDateRange(job.startDate, job.endDate)} · ${rate}`;
}

function getTextValues(t, job) {
  return {
    skill: t(`common.skill.${job.role}`),
    site: job.siteName,
    locality: job.site.locality,
    amount: formatMoney(job.ratePerDay),
  };
}

export function getShareText(t, job, url) {
  const dates = formatDateRange(job.startDate, job.endDate);
  return `${t("jobs.detail.shareText", { ...getTextValues(t, job), dates })}\n${url}`;
}

export function getSpokenText(t, job) {
  const summary = t("jobs.detail.spoken", {
    ...getTextValues(t, job),
    date: formatDatePattern(job.startDate, "D MMMM"),
    count: job.dayCount,
  });
  return `${summary} ${job.description}`.trim();
}
