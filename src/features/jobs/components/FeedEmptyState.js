import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import useMe from "@/hooks/useMe";

import { getWiderRadius } from "../lib/search";

/** Offers the next wider radius and, at the widest, to drop the other filters. */
export default function FeedEmptyState({ filters, onChange, compact }) {
  const { t } = useTranslation();
  const me = useMe();
  const { radiusKm, role, durationType } = filters;
  const widerRadiusKm = getWiderRadius(radiusKm);
  const isNarrowed = Boolean(role || durationType);
  const area = { radius: radiusKm, pinCode: filters.pinCode ?? me.pinCode };

  let actionProps = {};
  if (widerRadiusKm) {
    actionProps = {
      actionLabel: t("jobs.search.widen", { radius: widerRadiusKm }),
      actionIcon: "expand",
      onAction: () => onChange({ radiusKm: widerRadiusKm }),
    };
  } else if (isNarrowed) {
    actionProps = {
      actionLabel: t("jobs.search.clearFilters"),
      onAction: () => onChange({ role: null, durationType: null }),
    };
  }

  return (
    <EmptyState
      compact={compact}
      skill={role ?? me.workerProfile.skill}
      title={widerRadiusKm ? t("jobs.search.emptyTitle") : t("jobs.search.emptyWidestTitle")}
      message={
        isNarrowed ? t("jobs.search.noMatchMessage", area) : t("jobs.search.emptyMessage", area)
      }
      {...actionProps}
    />
  );
}
