import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { invalidateTopics } from "@/api/queryClient";
import Avatar from "@/components/Avatar";
import QueryView from "@/components/QueryView";
import Screen from "@/components/Screen";
import SkeletonList from "@/components/SkeletonList";
import Touchable from "@/components/Touchable";
import {
  DashboardFigures,
  DashboardSections,
  FirstSteps,
  QuickActions,
  useDashboard,
  WagesHero,
} from "@/features/dashboard";
import { NotificationBell, PushPermissionPrompt } from "@/features/notifications";
import { RatingPrompt } from "@/features/ratings";
import useMe from "@/hooks/useMe";
import { formatLongDate, getToday } from "@/utils/dates";

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const query = useDashboard();

  return (
    <Screen
      title={displayName}
      // A cached dashboard keeps the date that its figures belong to.
      subtitle={formatLongDate(query.data?.today ?? getToday())}
      left={
        <Touchable aria-label={t("jobs.home.account")} onPress={() => router.push("/settings")}>
          <Avatar name={displayName} size={48} />
        </Touchable>
      }
      right={<NotificationBell />}
      onRefresh={() => invalidateTopics(["dashboard", "notifications", "ratings"])}
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} hero />}>
        {(dashboard) => (
          <>
            {dashboard.hasHired ? (
              <>
                <WagesHero wages={dashboard.wages} />
                <DashboardFigures dashboard={dashboard} />
              </>
            ) : (
              <FirstSteps dashboard={dashboard} />
            )}
            <QuickActions />
            <RatingPrompt />
            <DashboardSections dashboard={dashboard} />
            <PushPermissionPrompt />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
