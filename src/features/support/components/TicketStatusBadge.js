import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";

import { STATUS_STYLES } from "../lib/ticketStyles";

export default function TicketStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`support.status.${status}`)} {...STATUS_STYLES[status]} />;
}
