// Ink keeps its colours in both themes. Widths are fractions of the page's width.

export const PEN_COLOURS = [
  { name: "Black", colour: "#1C1917" },
  { name: "Red", colour: "#DC2626" },
  { name: "Blue", colour: "#2563EB" },
] as const;

export const PEN_WIDTHS = [
  { name: "Thin", width: 0.002 },
  { name: "Medium", width: 0.004 },
  { name: "Thick", width: 0.008 },
] as const;

export const HIGHLIGHTER = { colour: "#FACC15", width: 0.022, opacity: 0.4 } as const;
