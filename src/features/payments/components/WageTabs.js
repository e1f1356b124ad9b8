import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/SegmentedControl";
import useMe from "@/hooks/useMe";

/** `totals` has `dueCount` and `pendingCount`, or is undefined while it loads. */
export default function WageTabs({ totals, value, onChange }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const options = [
    { value: "due", label: t("payments.tabs.due"), count: totals?.dueCount },
    { value: "pending", label: t("payments.tabs.pending"), count: totals?.pendingCount },
    {
      value: "settled",
      label: role === "worker" ? t("payments.received") : t("payments.status.paid"),
    },
  ];
  return (
    <SegmentedControl
      aria-label={t("payments.title")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
