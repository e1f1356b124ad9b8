import { Children, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { spacing } from "@/assets/theme";

import useTextScale from "./useTextScale";

/**
 * Lays out equal tiles in `columns` columns, or in two when a tile would be narrower than
 * `minTileWidth` in the current language and font scale.
 * The tiles of the last row share its width.
 */
export default function TileGrid({
  columns = 3,
  minTileWidth = 66,
  gap = "sm",
  style,
  children,
  ...viewProps
}) {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * spacing.gutter);
  const tileWidth = (width - spacing[gap] * (columns - 1)) / columns;
  const requiredWidth = minTileWidth * useTextScale();
  const columnCount = tileWidth >= requiredWidth ? columns : Math.min(columns, 2);
  // Just over 1 / (columnCount + 1) of a row, so that exactly `columnCount` tiles fit and then grow.
  const flexBasis = `${100 / (columnCount + 1) + 0.1}%`;

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.grid, { gap: spacing[gap] }, style]}
      {...viewProps}
    >
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1 },
});
