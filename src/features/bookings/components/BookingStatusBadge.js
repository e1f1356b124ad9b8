import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

const STATUS_STYLES = {
  upcoming: { icon: "calendar", tone: "blue" },
  active: { icon: "hammer", tone: "green" },
  completed: { icon: "checkmark-done", tone: "violet" },
  cancelled: { icon: "close-circle", tone: "grey" },
};

export default function BookingStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`bookings.status.${status}`)} />;
}
