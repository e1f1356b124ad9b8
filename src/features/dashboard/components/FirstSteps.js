import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import ProgressBar from "@/components/ProgressBar";

export default function FirstSteps({ dashboard }) {
  const { t } = useTranslation();
  const steps = [
    {
      icon: "business",
      title: t("dashboard.firstSteps.site"),
      hint: t("dashboard.firstSteps.siteHint"),
      route: "/sites/new",
      isDone: dashboard.siteCount > 0,
    },
    {
      icon: "megaphone",
      title: t("dashboard.firstSteps.job"),
      hint: t("dashboard.firstSteps.jobHint"),
      route: "/jobs/new",
      isDone: dashboard.hasPostedJob,
    },
    {
      icon: "people",
      title: t("dashboard.firstSteps.hire"),
      hint: t("dashboard.firstSteps.hireHint"),
      route:
        dashboard.applicantCount > 0 ? `/jobs/${dashboard.openJobs[0].id}/applicants` : "/workers",
      isDone: dashboard.hasHired,
    },
  ];
  const nextIndex = steps.findIndex((step) => !step.isDone);

  return (
    <>
      <HeroCard>
        <Column>
          <AppText variant="title" color="white">
            {t("dashboard.firstSteps.title")}
          </AppText>
          <AppText color="white">{t("dashboard.firstSteps.subtitle")}</AppText>
        </Column>
        <ProgressBar
          tone="hero"
          percent={(100 * nextIndex) / steps.length}
          label={t("dashboard.firstSteps.title")}
        />
      </HeroCard>
      <ListGroup>
        {steps.map(({ icon, title, hint, route, isDone }, index) =>
          isDone ? (
            <ListRow
              key={icon}
              icon="checkmark"
              tone="green"
              title={title}
              subtitle={t("common.done")}
            />
          ) : (
            <ListRow
              key={icon}
              icon={icon}
              tone={index === nextIndex ? "orange" : "grey"}
              title={title}
              subtitle={hint}
              onPress={() => router.push(route)}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
