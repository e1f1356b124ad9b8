import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import ConfirmDialog from "./ConfirmDialog";
import { ConfirmContext, ScreenBannerContext, SheetStackContext } from "./contexts";
import getScreenReaderProps from "./getScreenReaderProps";
import ToastHost from "./ToastHost";

function SheetProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const topSheetId = sheetIds.at(-1);

  const registerSheet = useCallback((id) => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, []);
  const sheetStack = useMemo(() => ({ topSheetId, registerSheet }), [topSheetId, registerSheet]);

  // A sheet shares the screen's window, so a screen reader would still reach what it covers.
  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          style={styles.screens}
          {...getScreenReaderProps(sheetIds.length > 0)}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Hosts sheets, confirmations and toasts. Every Screen renders `banner` under its header. */
export default function UiProvider({ banner = null, children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(
    (dialogProps) => new Promise((resolve) => setRequest({ dialogProps, resolve })),
    [],
  );

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <ScreenBannerContext value={banner}>
        <SheetProvider>{children}</SheetProvider>
      </ScreenBannerContext>
      {request ? (
        <ConfirmDialog
          {...request.dialogProps}
          visible
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      ) : null}
      <ToastHost />
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
