import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radius, tones } from "@/assets/theme";

import Icon from "./Icon";

export default function VerifiedMark({ style }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("common.verified")} style={[styles.mark, style]}>
      <Icon name="checkmark-circle" size={17} color={tones.green.solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: radius.pill, backgroundColor: colors.surface },
});
