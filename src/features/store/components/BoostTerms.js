import { useTranslation } from "react-i18next";

import Card from "@/components/Card";
import MetaItem from "@/components/MetaItem";

export default function BoostTerms({ durationDays }) {
  const { t } = useTranslation();

  return (
    <Card gap="sm">
      <MetaItem icon="time" label={t("rewards.store.termEnds", { days: durationDays })} />
      <MetaItem icon="add-circle" label={t("rewards.store.termExtends", { days: durationDays })} />
      <MetaItem icon="information-circle" label={t("rewards.store.termOptional")} />
    </Card>
  );
}
