import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { tones } from "@/assets/theme";

import Icon from "./Icon";

export default function VerifiedMark({ size = 17 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.verified")}>
      <Icon name="checkmark-circle" size={size} color={tones.green.solid} />
    </View>
  );
}
