import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "@/assets/theme";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";

import useEndJob from "../hooks/useEndJob";
import { getWorkerSearchHref } from "../lib/links";

function EndJobRow({ jobId, action, ...rowProps }) {
  const { t } = useTranslation();
  const { endJob, isPending } = useEndJob(jobId, action);
  return (
    <ListRow
      title={t(`jobs.manage.action.${action}`)}
      chevron={false}
      disabled={isPending}
      right={isPending ? <ActivityIndicator color={colors.primary} aria-hidden /> : null}
      onPress={endJob}
      {...rowProps}
    />
  );
}

export default function JobManagementList({ job }) {
  const { t } = useTranslation();
  const { id, actions } = job;
  const links = [
    { action: "edit", icon: "create", tone: "orange", href: `/jobs/${id}/edit` },
    { action: "invite", icon: "search", tone: "blue", href: getWorkerSearchHref(job) },
    { action: "feature", icon: "flash", tone: "amber", href: `/store?jobId=${id}` },
    { action: "repost", icon: "repeat", tone: "violet", href: `/jobs/new?repostOf=${id}` },
  ].filter(({ action }) => actions.includes(action));

  return (
    <ListGroup>
      {links.map(({ action, icon, tone, href }) => (
        <ListRow
          key={action}
          icon={icon}
          tone={tone}
          title={t(`jobs.manage.action.${action}`)}
          onPress={() => router.push(href)}
        />
      ))}
      {actions.includes("close") ? (
        <EndJobRow jobId={id} action="close" icon="lock-closed" tone="grey" />
      ) : null}
      {actions.includes("cancel") ? (
        <EndJobRow jobId={id} action="cancel" icon="close-circle" destructive />
      ) : null}
    </ListGroup>
  );
}
