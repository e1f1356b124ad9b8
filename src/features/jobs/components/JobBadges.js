import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

export default function JobBadges({ job }) {
  const { t } = useTranslation();
  return (
    <>
      {job.isFairWage ? <Badge icon="thumbs-up" tone="blue" label={t("jobs.fairWage")} /> : null}
      {job.featured ? <Badge icon="flash" tone="amber" label={t("jobs.featured")} /> : null}
    </>
  );
}
