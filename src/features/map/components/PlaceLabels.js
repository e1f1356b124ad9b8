import { Circle, G, Text } from "react-native-svg";
import { mapColors, mapFontFamily, mapLabelStyles } from "@/assets/theme/mapColors";

function PlaceLabel({ name, kind, anchor, box, hasDot }) {
  const { fontSize, fontWeight, color } = mapLabelStyles[kind];
  // The box is wider than the text, so a name beside its dot is aligned to the dot's side.
  let alignment = { textAnchor: "middle", x: (box.left + box.right) / 2 };
  if (box.left > anchor.x) alignment = { textAnchor: "start", x: box.left + 1 };
  if (box.right < anchor.x) alignment = { textAnchor: "end", x: box.right - 1 };
  const textProps = {
    ...alignment,
    y: (box.top + box.bottom) / 2 + fontSize * 0.35,
    fontFamily: mapFontFamily,
    fontSize,
    fontWeight,
  };

  return (
    <>
      <Text {...textProps} fill={mapColors.halo} stroke={mapColors.halo} strokeWidth={3.5}>
        {name}
      </Text>
      <Text {...textProps} fill={color}>
        {name}
      </Text>
      {hasDot && (
        <Circle
          cx={anchor.x}
          cy={anchor.y}
          r={kind === "locality" ? 2.2 : 3}
          fill={color}
          fillOpacity={0.7}
          stroke={mapColors.halo}
        />
      )}
    </>
  );
}

export default function PlaceLabels({ labels }) {
  return (
    <G strokeLinejoin="round">
      {labels.map((label) => (
        <PlaceLabel key={`${label.name}/${label.anchor.x}/${label.anchor.y}`} {...label} />
      ))}
    </G>
  );
}
