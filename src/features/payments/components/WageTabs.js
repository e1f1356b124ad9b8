import { useTranslation } from "react-i18next";

import SegmentedControl from "@/components/SegmentedControl";

/** `totals` has `dueCount` and `pendingCount`, or is undefined while it loads. */
export default function WageTabs({ totals, value, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: "due", label: t("payments.tabs.due"), count: totals?.dueCount },
    { value: "pending", label: t("payments.tabs.pending"), count: totals?.pendingCount },
    { value: "settled", label: t("payments.tabs.settled") },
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
