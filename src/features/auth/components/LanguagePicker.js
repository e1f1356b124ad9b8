import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/assets/theme";
import OptionCard from "@/components/OptionCard";
import { LANGUAGES } from "@/i18n/languages";

/** A grid of every language that has strings. `value` and `onChange` carry a language code. */
export default function LanguagePicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t("auth.chooseLanguage")} style={styles.grid}>
      {LANGUAGES.map(({ code, nativeName, englishName }) => (
        <OptionCard
          key={code}
          title={nativeName}
          subtitle={englishName}
          selected={code === value}
          onPress={() => onChange(code)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  option: { flexGrow: 1, flexBasis: "40%", minHeight: 76, gap: spacing.xs },
});
