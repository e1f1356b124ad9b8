import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Logo from "@/assets/icons/Logo";
import { colors, radius, spacing } from "@/assets/theme";
import AppText from "@/components/AppText";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";

/**
 * The logo, name and tagline, drawn under the status bar. `right` sits opposite the logo.
 * `inline` puts the name beside the logo.
 */
export default function BrandHero({ right, compact = false, inline = false }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = insets.top + (compact || inline ? spacing.lg : 2 * spacing.xl);

  return (
    <HeroCard style={[styles.hero, inline && styles.inlineHero, { paddingTop }]}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={styles.topRow}>
        <View style={styles.logo}>
          <Logo size={48} />
        </View>
        {right}
      </View>
      <Column fill={inline}>
        <AppText variant="display" color="white">
          {t("auth.appName")}
        </AppText>
        <AppText variant="bodyStrong" color="white">
          {t("auth.tagline")}
        </AppText>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    marginHorizontal: -spacing.gutter,
    marginTop: -spacing.gutter,
    marginBottom: spacing.xs,
    padding: spacing.xl,
    borderRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  inlineHero: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  topRow: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  logo: { padding: spacing.sm, borderRadius: radius.hero, backgroundColor: colors.white },
});
