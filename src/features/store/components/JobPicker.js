import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import OptionGroup from "@/components/OptionGroup";
import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";
import TextLink from "@/components/TextLink";
import { formatDateRange } from "@/utils/dates";

export default function JobPicker({ jobsQuery, value, onChange }) {
  const { t } = useTranslation();
  const options = jobsQuery.items.map((job) => ({
    value: job.id,
    skill: job.role,
    label: `${t(`common.skill.${job.role}`)} · ${job.siteName}`,
    description: formatDateRange(job.startDate, job.endDate),
  }));

  return (
    <QueryView query={jobsQuery} skeleton={<SkeletonList count={2} variant="row" />} compact>
      {() =>
        options.length > 0 ? (
          <>
            <OptionGroup
              label={t("rewards.store.whichJob")}
              options={options}
              value={value}
              onChange={onChange}
            />
            {jobsQuery.hasNextPage ? (
              <TextLink label={t("rewards.store.moreJobs")} onPress={jobsQuery.loadMore} />
            ) : null}
          </>
        ) : (
          <Card>
            <EmptyState
              compact
              icon="briefcase"
              title={t("rewards.store.noJobs")}
              actionLabel={t("rewards.store.postJob")}
              actionIcon="add"
              onAction={() => router.push("/jobs/new")}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
