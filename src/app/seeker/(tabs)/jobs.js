import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import PagedList from "@/components/PagedList";
import Screen from "@/components/Screen";
import SegmentedControl from "@/components/SegmentedControl";
import { OwnJobCard, useOwnJobs } from "@/features/jobs";

const GROUPS = ["open", "filled", "past"];

export default function OwnJobsScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState("open");
  const query = useOwnJobs(group);

  return (
    <Screen
      title={t("jobs.own.title")}
      scroll={false}
      toolbar={
        <SegmentedControl
          options={GROUPS.map((value) => ({ value, label: t(`jobs.own.group.${value}`) }))}
          value={group}
          onChange={setGroup}
        />
      }
      footer={
        <Button
          label={t("jobs.form.postTitle")}
          icon="add"
          onPress={() => router.push("/jobs/new")}
        />
      }
    >
      <PagedList
        key={group}
        query={query}
        renderItem={({ item }) => <OwnJobCard job={item} />}
        empty={
          <EmptyState
            icon="briefcase"
            title={t(`jobs.own.emptyTitle.${group}`)}
            message={t("jobs.own.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
