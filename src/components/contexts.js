import { createContext } from "react";

/** The element that every Screen renders under its header. */
export const ScreenBannerContext = createContext(null);

export const ConfirmContext = createContext(null);

export const InsideSheetContext = createContext(false);

/** `{ topSheetId, registerSheet }`; `registerSheet(id)` returns the function that unregisters. */
export const SheetStackContext = createContext(null);
