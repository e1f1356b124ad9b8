import { useTranslation } from "react-i18next";

import ListRow from "@/components/ListRow";

/** The top row of every card about a job. */
export default function JobHeading({ job, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      skill={job.role}
      title={t(`common.skillTitle.${job.role}`)}
      subtitle={job.siteName}
      amount={{ paise: job.ratePerDay, caption: t("common.perDay") }}
      {...rowProps}
    />
  );
}
