import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "@/assets/theme";
import ListRow from "@/components/ListRow";

import useDataExport from "../hooks/useDataExport";

export default function DataExportRow() {
  const { t } = useTranslation();
  const { mutate, isPending } = useDataExport();

  return (
    <ListRow
      icon="download"
      tone="blue"
      title={t("settings.download")}
      chevron={!isPending}
      right={
        isPending && <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />
      }
      onPress={() => mutate()}
    />
  );
}
