import { useTranslation } from "react-i18next";

import { useRosterPrefetch } from "@/features/attendance";
import { useUnreadCounts } from "@/features/notifications";
import RoleTabs from "@/navigation/RoleTabs";

export default function SeekerTabsLayout() {
  const { t } = useTranslation();
  useRosterPrefetch();
  const { messages } = useUnreadCounts();

  return (
    <RoleTabs
      tabs={[
        { name: "dashboard", title: t("profile.tabs.dashboard"), icon: "grid" },
        { name: "jobs", title: t("profile.tabs.jobs"), icon: "briefcase" },
        { name: "attendance", title: t("profile.tabs.attendance"), icon: "checkbox" },
        { name: "payments", title: t("profile.tabs.payments"), icon: "wallet" },
        { name: "chat", title: t("profile.tabs.chat"), icon: "chatbubbles", badge: messages },
      ]}
    />
  );
}
