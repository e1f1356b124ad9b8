import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return null;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** Stands in for the phone's font size setting, which react-native-web does not have. */
export function applyBrowserFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
