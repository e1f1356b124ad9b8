import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { colors } from "@/assets/theme";

export default function Divider({ dashed = false, style }) {
  if (!dashed) {
    return <View style={[styles.solid, style]} />;
  }
  // A dashed border on a single side does not render on iOS.
  return (
    <View style={style}>
      <Svg width="100%" height={2} aria-hidden>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.border} strokeDasharray="6 5" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  solid: { height: 1, backgroundColor: colors.divider },
});
