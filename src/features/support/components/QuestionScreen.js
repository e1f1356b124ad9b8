import { useTranslation } from "react-i18next";

import TicketFormScreen from "./TicketFormScreen";

export default function QuestionScreen() {
  const { t } = useTranslation();
  const topics = [
    { label: t("support.topic.wages"), icon: "cash" },
    { label: t("support.topic.jobs"), icon: "briefcase" },
    { label: t("support.topic.account"), icon: "person" },
    { label: t("support.topic.other"), icon: "help-circle" },
  ];

  return (
    <TicketFormScreen
      title={t("support.write")}
      topics={topics}
      bodyLabel={t("support.bodyLabel")}
      buildRequest={({ topic, body }) => ({ subject: topic, body })}
    />
  );
}
