import { createContext } from "react";

/** The element that every Screen renders under its header. */
export const ScreenBannerContext = createContext(null);

export const ConfirmContext = createContext(null);

/** True for a tile that has a TileGrid's last row to itself. */
export const FullWidthTileContext = createContext(false);

export const InsideSheetContext = createContext(false);

/** `{ topSheetId, registerSheet }`; `registerSheet(id)` returns the function that unregisters. */
export const SheetStackContext = createContext(null);
