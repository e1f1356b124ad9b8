// The basemap is pale and low in saturation, so that the pins are the only strong colour on it.
export const mapColors = {
  land: "#F1F3EA",
  urbanArea: "#ECE6DD",
  urbanEdge: "#E3DACD",
  water: "#B7DAEE",
  shore: "#93C2DE",
  river: "#A3CFE9",
  primaryRoad: "#FFE3A3",
  primaryRoadCasing: "#E5BF73",
  secondaryRoad: "#FFFFFF",
  secondaryRoadCasing: "#D5D0C4",
  railway: "#B4B7BD",
  grid: "#5B6470",
  halo: "#FBFBF7",
  location: "#1D4ED8",
  attributionBackground: "rgba(255, 255, 255, 0.85)",
  shadow: "rgba(26, 29, 38, 0.24)",
};

// SVG text inherits no font. A phone without Roboto falls back to its system font.
export const mapFontFamily = "Roboto";

export const mapLabelStyles = {
  city: { fontSize: 17, fontWeight: "700", color: "#1A1D26" },
  town: { fontSize: 14, fontWeight: "700", color: "#374151" },
  village: { fontSize: 13, fontWeight: "500", color: "#4B5563" },
  locality: { fontSize: 12, fontWeight: "400", color: "#5B6470" },
};
