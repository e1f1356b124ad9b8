import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import LevelBadge from "@/components/LevelBadge";
import Row from "@/components/Row";

import AvailabilityBadge from "./AvailabilityBadge";

export default function WorkerBadges({ worker, children }) {
  const { t } = useTranslation();

  return (
    <Row wrap>
      {children}
      {worker.canInvite ? <AvailabilityBadge available={worker.available} /> : null}
      {worker.isPriority ? (
        <Badge tone="amber" icon="flash" label={t("applications.priority")} />
      ) : null}
      {worker.level === "worker" ? null : <LevelBadge level={worker.level} />}
      {worker.hiredCount > 0 ? (
        <Badge
          tone="blue"
          icon="repeat"
          label={t("applications.workedForYou", { count: worker.hiredCount })}
        />
      ) : null}
    </Row>
  );
}
