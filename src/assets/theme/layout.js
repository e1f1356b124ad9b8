export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16, card: 14 };

export const radius = { field: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 52, header: 64 };

export const shadows = {
  card: { boxShadow: "0 2px 12px rgba(0, 0, 0, 0.04)" },
  raised: { boxShadow: "0 1px 4px rgba(0, 0, 0, 0.12)" },
  floating: { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.18)" },
  primary: { boxShadow: "0 4px 12px rgba(210, 60, 10, 0.25)" },
};
