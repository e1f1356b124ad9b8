import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "@/assets/theme";

import AppText, { LARGE_TEXT_MAX_SCALE } from "./AppText";
import Column from "./Column";
import IconButton from "./IconButton";
import Row from "./Row";

// A screen that was opened by a link or a notification has no history.
function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** `back` is true or a handler. `subtitle` is a string or an element. */
export default function AppHeader({ title, subtitle, back, left, right }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = Boolean(back || left || subtitle);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.row}>
        {back ? (
          <IconButton
            icon="arrow-back"
            label={t("common.back")}
            variant="plain"
            onPress={back === true ? navigateBack : back}
            style={styles.back}
          />
        ) : null}
        {left}
        <Column fill>
          {title ? (
            <AppText
              variant={isCompact ? "heading" : "title"}
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
              numberOfLines={2}
            >
              {title}
            </AppText>
          ) : null}
          {typeof subtitle === "string" ? (
            <AppText variant="meta" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </Column>
        {right ? <Row style={styles.actions}>{right}</Row> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  row: { minHeight: sizes.header, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  actions: { maxWidth: "62%" },
});
