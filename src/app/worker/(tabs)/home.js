import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Avatar from "@/components/Avatar";
import LevelBadge from "@/components/LevelBadge";
import RatingLabel from "@/components/RatingLabel";
import Row from "@/components/Row";
import Screen from "@/components/Screen";
import SectionHeader from "@/components/SectionHeader";
import Touchable from "@/components/Touchable";
import { TodayCard, UpcomingBookings } from "@/features/bookings";
import { JobFeedList, useSearchFilters } from "@/features/jobs";
import { NotificationBell, PushPermissionPrompt } from "@/features/notifications";
import { VerificationBanner } from "@/features/profile";
import { RatingPrompt } from "@/features/ratings";
import useMe from "@/hooks/useMe";
import useIsCompactHeader from "@/components/useIsCompactHeader";
import { PaymentConfirmationPrompt } from "@/features/payments";

const HOME_TOPICS = ["me", "jobs", "bookings", "notifications", "payments", "ratings"];

export default function WorkerHomeScreen() {
  const { t } = useTranslation();
  const { name, workerProfile } = useMe();
  const [filters, updateFilters] = useSearchFilters();
  const isCompact = useIsCompactHeader();

  return (
    <Screen
      title={t("jobs.home.greeting", { name: name.split(" ")[0] })}
      subtitle={
        <Row wrap gap={isCompact ? "xs" : "sm"}>
          <LevelBadge level={workerProfile.level} compact={isCompact} />
          <RatingLabel rating={workerProfile.mRating} suffix={isCompact ? null : "+M"} />
        </Row>
      }
      left={
        <Touchable aria-label={t("jobs.home.account")} onPress={() => router.push("/settings")}>
          <Avatar name={name} size={48} />
        </Touchable>
      }
      right={<NotificationBell />}
      scroll={false}
    >
      <JobFeedList
        filters={filters}
        onFiltersChange={updateFilters}
        onRefresh={() => invalidateTopics(HOME_TOPICS)}
        header={
          <>
            <VerificationBanner />
            <TodayCard />
            <PaymentConfirmationPrompt />
            <UpcomingBookings />
            <RatingPrompt />
            <PushPermissionPrompt />
            <SectionHeader
              title={t("jobs.home.jobsForYou")}
              actionLabel={t("jobs.home.withinRadius", { radius: filters.radiusKm })}
              onAction={() => router.navigate("/worker/search")}
            />
          </>
        }
      />
    </Screen>
  );
}
