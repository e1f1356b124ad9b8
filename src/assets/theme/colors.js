export const colors = {
  primary: "#D23C0A",
  primaryText: "#BF360C",
  primarySelected: "#FFF3EE",
  primaryTile: "#FFE8DC",
  primaryTab: "#FFDFBF",
  canvas: "#F4F6F9",
  surface: "#FFFFFF",
  divider: "#E9ECF1",
  border: "#D1D5DB",
  text: "#1A1D26",
  body: "#374151",
  muted: "#4B5563",
  placeholder: "#646C7A",
  white: "#FFFFFF",
  success: "#166534",
  warning: "#92400E",
  danger: "#B91C1C",
  info: "#1D4ED8",
  star: "#D97706",
  ownBubble: "#0F766E",
  offline: "#1F2937",
  skeleton: "#E2E6EC",
  scrim: "rgba(17, 24, 39, 0.5)",
  heroCircle: "#CE4920",
  heroTile: "rgba(255, 255, 255, 0.22)",
  transparent: "transparent",
};

/** White text has a contrast ratio of at least 4.5 on every stop and on `heroCircle`. */
export const heroGradient = ["#B3320A", "#C4380B", "#D63E0B"];

/** `text` on `fill`, and white on `solid`, have a contrast ratio of at least 4.5. */
export const tones = {
  orange: { fill: colors.primaryTile, text: colors.primaryText, solid: colors.primary },
  green: { fill: "#DCFCE7", text: colors.success, solid: "#15803D" },
  amber: { fill: "#FEF3C7", text: colors.warning, solid: "#B45309" },
  red: { fill: "#FEE2E2", text: colors.danger, solid: colors.danger },
  blue: { fill: "#DBEAFE", text: colors.info, solid: colors.info },
  violet: { fill: "#EDE9FE", text: "#6D28D9", solid: "#6D28D9" },
  grey: { fill: colors.divider, text: colors.muted, solid: colors.muted },
};

export const skillTones = {
  helper: "amber",
  karigar: "orange",
  foreman: "blue",
  supervisor: "violet",
};
