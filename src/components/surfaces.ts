import { StyleSheet } from "react-native-unistyles";

import { PAGE_WHITE, radius, shadow, size, space } from "../styles/tokens";

/** The fills and frames that controls and screens share. */
export const surfaces = StyleSheet.create((theme) => ({
  pill: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: theme.colors.edge,
    backgroundColor: theme.colors.pill,
  },
  /** For a pill that sits over content. */
  floating: { backgroundColor: theme.colors.raised, boxShadow: shadow.floating },
  chosen: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
  card: {
    borderRadius: radius.card,
    borderCurve: "continuous",
    overflow: "hidden",
    backgroundColor: theme.colors.card,
  },
  /** The centred reading column, with its gutters. */
  column: {
    width: "100%",
    maxWidth: size.column + 2 * space.lg,
    alignSelf: "center",
    paddingHorizontal: space.lg,
  },
  /** One row of a card that a virtual list draws row by row. */
  cardSlice: (first: boolean, last: boolean) => ({
    overflow: "hidden",
    backgroundColor: theme.colors.card,
    borderTopWidth: first ? 0 : 1,
    borderTopColor: theme.colors.divider,
    borderTopLeftRadius: first ? radius.card : 0,
    borderTopRightRadius: first ? radius.card : 0,
    borderBottomLeftRadius: last ? radius.card : 0,
    borderBottomRightRadius: last ? radius.card : 0,
  }),
  /** The ground of a screen whose page runs under the system bars. */
  fullScreen: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: theme.colors.screen,
    userSelect: "none",
  },
  page: { backgroundColor: PAGE_WHITE, boxShadow: shadow.page },
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  stack: { gap: space.sm },
}));
