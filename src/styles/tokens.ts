export const fonts = {
  regular: "Geist_400Regular",
  italic: "Geist_400Regular_Italic",
  medium: "Geist_500Medium",
  mediumItalic: "Geist_500Medium_Italic",
  /** Only for bold maths, where the weight carries meaning. */
  bold: "Geist_700Bold",
  mono: "GeistMono_400Regular",
} as const;

export const typeScale = {
  display: { fontFamily: fonts.medium, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 31, letterSpacing: -0.2 },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  action: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  figure: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  fact: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  smallFact: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { toast: 10, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  /** The smallest thing a thumb can hit. */
  target: 44,
  button: 52,
  column: 620,
  /** What a list keeps clear at its foot for a floating bar. */
  footClearance: 96,
} as const;

export const shadow = {
  page: "0 1px 2px rgba(0, 0, 0, 0.08)",
  floating: "0 4px 16px rgba(0, 0, 0, 0.16)",
} as const;

export const motion = { fadeMs: 200, moveMs: 300, longPressMs: 500 } as const;

/** Pages keep their colour in both themes. */
export const PAGE_WHITE = "#FFFFFF";
