import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

const APPEARANCES = {
  open: { icon: "radio-button-on", tone: "green" },
  filled: { icon: "checkmark-done", tone: "violet" },
  closed: { icon: "lock-closed", tone: "grey" },
  cancelled: { icon: "close-circle", tone: "red" },
};

export default function JobStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`jobs.status.${status}`)} {...APPEARANCES[status]} />;
}
