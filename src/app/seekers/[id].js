import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import { FollowButton, SeekerSummary, useSeeker } from "@/features/directory";
import { SeekerJobList } from "@/features/jobs";
import { RatingSummary } from "@/features/ratings";
import SkeletonDetail from "@/components/SkeletonDetail";

export default function SeekerProfileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useSeeker(id);

  return (
    <Screen
      title={t("directory.seekerTitle")}
      back
      footer={query.data?.canFollow && <FollowButton seekerId={id} size="large" />}
      onRefresh={() => invalidateTopics(["seekers", "jobs", "ratings"])}
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(seeker) => (
          <>
            <SeekerSummary seeker={seeker} />
            <RatingSummary userId={id} />
            {seeker.canFollow ? (
              <>
                <SectionHeader title={t("dashboard.openJobs")} />
                <SeekerJobList seekerId={id} />
              </>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
