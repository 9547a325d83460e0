import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { radius, size } from "../styles/tokens";
import { Tappable } from "./Tappable";

type Props = { label: string; chosen: boolean; onPress(): void; children: ReactNode };

/** One of a row of colours or sizes, ringed when chosen. */
export function Swatch({ label, chosen, onPress, children }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.swatch, chosen && styles.ringed]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  ringed: { borderWidth: 1.5, borderColor: theme.colors.text },
}));
