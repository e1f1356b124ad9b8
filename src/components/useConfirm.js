import { useContext } from "react";

import { ConfirmContext } from "./contexts";

/** Returns `confirm(props)`, which shows a ConfirmDialog and resolves to whether the user confirmed. */
export default function useConfirm() {
  return useContext(ConfirmContext);
}
