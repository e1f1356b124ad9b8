import { useTranslation } from "react-i18next";

import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import useMe from "@/hooks/useMe";

import { getWiderRadius } from "../lib/search";

/**
 * Offers the next wider radius and, at the widest, to drop the other filters.
 * @param {{ size: "full" | "compact" | "banner" }} props
 */
export default function FeedEmptyState({ filters, onChange, size }) {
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

  const title = widerRadiusKm ? t("jobs.search.emptyTitle") : t("jobs.search.emptyWidestTitle");
  if (size === "banner")
    return <Notice tone="orange" icon="search" title={title} {...actionProps} />;

  return (
    <EmptyState
      compact={size === "compact"}
      skill={role ?? me.workerProfile.skill}
      title={title}
      message={
        isNarrowed ? t("jobs.search.noMatchMessage", area) : t("jobs.search.emptyMessage", area)
      }
      {...actionProps}
    />
  );
}
