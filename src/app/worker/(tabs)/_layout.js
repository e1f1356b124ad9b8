import { useTranslation } from "react-i18next";

import { useUnreadCounts } from "@/features/notifications";
import RoleTabs from "@/navigation/RoleTabs";

export default function WorkerTabsLayout() {
  const { t } = useTranslation();
  const { messages } = useUnreadCounts();

  return (
    <RoleTabs
      tabs={[
        { name: "home", title: t("profile.tabs.home"), icon: "home" },
        { name: "search", title: t("profile.tabs.search"), icon: "search" },
        { name: "my-work", title: t("profile.tabs.myWork"), icon: "calendar" },
        { name: "chat", title: t("profile.tabs.chat"), icon: "chatbubbles", badge: messages },
        { name: "progress", title: t("profile.tabs.progress"), icon: "trophy" },
      ]}
    />
  );
}
