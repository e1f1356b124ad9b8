import { useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "@/assets/theme";

import AppHeader from "./AppHeader";
import { ScreenBannerContext } from "./contexts";
import KeyboardAvoider from "./KeyboardAvoider";
import useBottomInset from "./useBottomInset";
import usePullToRefresh from "./usePullToRefresh";

/**
 * The frame of every screen: header, offline banner, `toolbar`, body and pinned `footer`.
 * `header` replaces the AppHeader and handles the top inset; null draws under the status bar.
 * With `scroll={false}` the body has no padding, for a list or a map.
 */
export default function Screen({
  title,
  subtitle,
  back,
  left,
  right,
  header = <AppHeader title={title} subtitle={subtitle} back={back} left={left} right={right} />,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  contentStyle,
  children,
}) {
  const banner = useContext(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoider
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header}
      {header ? banner : null}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {header ? null : banner}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={[{ height: bottomInset }, footer && styles.footerInset]} />
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerInset: { backgroundColor: colors.surface },
});
