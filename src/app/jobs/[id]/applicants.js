import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import { ApplicantList } from "@/features/applications";
import { useJob } from "@/features/jobs";
import { formatMoney } from "@/utils/money";

export default function ApplicantsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useJob(id);
  const [status, setStatus] = useState("pending");
  const job = query.data;

  if (!job) {
    return (
      <Screen back title={t("applications.title")}>
        <QueryView query={query} />
      </Screen>
    );
  }
  if (job.workerView) return <Redirect href={`/jobs/${id}`} />;

  const { pending, rejected } = job.applicationCounts;
  const options = Object.entries({ pending, accepted: job.bookedCount, rejected }).map(
    ([value, count]) => ({ value, count, label: t(`applications.tab.${value}`) }),
  );
  const subtitle = [
    t(`common.skill.${job.role}`),
    t("applications.youPay", { amount: formatMoney(job.ratePerDay) }),
    job.status === "open"
      ? t("jobs.slotsLeft", { count: job.slotsLeft })
      : t(`jobs.status.${job.status}`),
  ].join(" · ");

  return (
    <Screen
      back
      title={t("applications.title")}
      subtitle={subtitle}
      scroll={false}
      toolbar={<SegmentedControl options={options} value={status} onChange={setStatus} />}
    >
      <ApplicantList key={status} job={job} status={status} />
    </Screen>
  );
}
