const light = {
  screen: "#EEEDEB",
  sheet: "#F5F5F4",
  card: "#FAFAF9",
  raised: "#FFFFFF",
  pill: "rgba(255, 255, 255, 0.6)",
  edge: "#D9D6D2",
  divider: "#E3E0DD",
  scrim: "rgba(0, 0, 0, 0.35)",
  text: "#0C0A09",
  second: "#57534D",
  muted: "#6B645E",
  accent: "#0C0A09",
  onAccent: "#FFFFFF",
  danger: "#B91C1C",
  warning: "#9A4708",
  success: "#15733A",
  info: "#1D5BD8",
};

type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  screen: "#292524",
  sheet: "#322E2B",
  card: "#383431",
  raised: "#44403B",
  pill: "rgba(87, 83, 77, 0.5)",
  edge: "#5C5751",
  divider: "#4A4541",
  scrim: "rgba(0, 0, 0, 0.55)",
  text: "#F8F5F1",
  second: "#D6D3D1",
  muted: "#BEB9B6",
  accent: "#F8F5F1",
  onAccent: "#0C0A09",
  danger: "#FCA5A5",
  warning: "#FBBF24",
  success: "#5ED68B",
  info: "#93BBFD",
};

export const themes = { light: { colors: light }, dark: { colors: dark } };
