import { View } from "react-native";

import { colors, spacing } from "@/assets/theme";

/** One placeholder shape. Wrap a set of them in a SkeletonGroup. */
export default function Skeleton({ width = "100%", height = 14, radius = spacing.sm, style }) {
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}
