import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The bottom safe-area inset, or 0 inside a tab, where the tab bar already covers it. */
export default function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : insets.bottom;
}
