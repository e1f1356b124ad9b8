import { Children, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { spacing } from "@/assets/theme";

import useTextScale from "./useTextScale";
import { FullWidthTileContext } from "./contexts";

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
  const tiles = Children.toArray(children);

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.grid, { gap: spacing[gap] }, style]}
      {...viewProps}
    >
      {tiles.map((child, index) => (
        <View key={child.key} style={[styles.cell, { flexBasis }]}>
          <FullWidthTileContext value={index === tiles.length - 1 && index % columnCount === 0}>
            {child}
          </FullWidthTileContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1 },
});
