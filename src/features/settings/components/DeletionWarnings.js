import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Notice from "@/components/Notice";
import QueryView from "@/components/QueryView";
import SkeletonList from "@/components/SkeletonList";
import { formatMoney } from "@/utils/money";

import useDeletionPreview from "../hooks/useDeletionPreview";

const WARNINGS = [
  { field: "receivableAmount", advice: "collect", path: "/earnings" },
  { field: "walletBalance", advice: "collect", path: "/wallet" },
  { field: "payableAmount", advice: "pay", path: "/seeker/payments" },
];

export default function DeletionWarnings() {
  const { t } = useTranslation();
  const query = useDeletionPreview();

  return (
    <QueryView query={query} skeleton={<SkeletonList count={1} variant="row" />} compact>
      {(preview) =>
        WARNINGS.filter(({ field }) => preview[field] > 0).map(({ field, advice, path }) => (
          <Notice
            key={field}
            tone="amber"
            title={t(`settings.deletion.warning.${field}`, { amount: formatMoney(preview[field]) })}
            message={t(`settings.deletion.advice.${advice}`)}
            actionLabel={t("settings.deletion.seeDetails")}
            onAction={() => router.push(path)}
          />
        ))
      }
    </QueryView>
  );
}
