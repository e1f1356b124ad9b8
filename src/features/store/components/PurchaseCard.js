import { useTranslation } from "react-i18next";

import Badge from "@/components/Badge";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import { formatDate, formatFullDate } from "@/utils/dates";

function getBadge(t, { status, isExpired, expiresAt }) {
  if (status === "pending") {
    return { tone: "amber", icon: "time", label: t("rewards.store.status.pending") };
  }
  const date = formatDate(expiresAt);
  return isExpired
    ? { tone: "grey", icon: "checkmark", label: t("rewards.store.status.ended", { date }) }
    : { tone: "green", icon: "flash", label: t("rewards.store.status.running", { date }) };
}

export default function PurchaseCard({ purchase }) {
  const { t } = useTranslation();
  const details = [purchase.siteName, formatFullDate(purchase.createdAt)].filter(Boolean);

  return (
    <Card>
      <ListRow
        icon="flash"
        tone={purchase.isExpired ? "grey" : "amber"}
        title={t(`rewards.product.${purchase.product}`)}
        subtitle={details.join(" · ")}
      >
        <Badge {...getBadge(t, purchase)} />
      </ListRow>
    </Card>
  );
}
