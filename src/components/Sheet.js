import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useId, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radius, spacing } from "@/assets/theme";

import AppText from "./AppText";
import Column from "./Column";
import { InsideSheetContext, SheetStackContext } from "./contexts";
import getScreenReaderProps from "./getScreenReaderProps";
import IconButton from "./IconButton";
import Row from "./Row";

// The library's own backdrop, background and handle announce untranslated English labels.
function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint=""
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function PresentedSheet({ onClose, title, subtitle, left, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const sheetId = useId();
  const { topSheetId, registerSheet } = useContext(SheetStackContext);

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The sheet is rendered above the navigator, so it would otherwise cover the next screen.
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

  // onDismiss also fires after the exit animation of a sheet that its owner has already closed.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <InsideSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={styles.dialog}
          {...getScreenReaderProps(topSheetId !== sheetId)}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: footerHeight + spacing.md }]}>
              <Row gap="md">
                {left}
                <Column fill>
                  <AppText variant="heading" role="heading" aria-level={2}>
                    {title}
                  </AppText>
                  {subtitle ? <AppText variant="meta">{subtitle}</AppText> : null}
                </Column>
                <IconButton icon="close" label={t("common.close")} onPress={() => onClose()} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
          {/* Dynamic sizing measures only the scroll content, so the footer overlays its padding. */}
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              footer && styles.footerDivider,
              { marginTop: -footerHeight, paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        </View>
      </InsideSheetContext>
    </BottomSheetModal>
  );
}

/** The content is mounted only while `visible`, in a portal: it does not see the screen's contexts. */
export default function Sheet({ visible, ...sheetProps }) {
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
  footerDivider: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
