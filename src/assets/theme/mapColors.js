// The basemap is pale and low in saturation, so that the pins are the only strong colour on it.
export const mapColors = {
  land: "#ECF1E3",
  urbanArea: "#EDE4D7",
  water: "#A9D3EC",
  river: "#A9D3EC",
  primaryRoad: "#FFE3A3",
  primaryRoadCasing: "#E5BF73",
  secondaryRoad: "#FFFFFF",
  secondaryRoadCasing: "#C6C2B4",
  railway: "#B4B7BD",
  grid: "#5B6470",
  halo: "#FBFBF7",
  attributionBackground: "rgba(251, 251, 247, 0.82)",
  location: "#1D4ED8",
  checkInArea: "rgba(210, 60, 10, 0.1)",
  clusterHalo: "rgba(210, 60, 10, 0.2)",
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
