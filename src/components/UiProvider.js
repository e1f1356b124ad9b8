import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useCallback, useState } from "react";

import ConfirmDialog from "./ConfirmDialog";
import { ConfirmContext, ScreenBannerContext } from "./contexts";
import ToastHost from "./ToastHost";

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
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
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
