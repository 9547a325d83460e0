import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "../styles/themes";
import { radius } from "../styles/tokens";

type Props = { tone?: Tone; colour?: string; size?: number };

/** A marker in a theme's tone, or in a fixed colour such as a bundle's or an ink's. */
export function Dot({ tone = "text", colour, size = 8 }: Props): ReactElement {
  return <View style={styles.dot(size, tone, colour)} />;
}

const styles = StyleSheet.create((theme) => ({
  dot: (size: number, tone: Tone, colour?: string) => ({
    width: size,
    height: size,
    borderRadius: radius.round,
    // A fixed colour can be close to either theme's ground.
    borderWidth: colour ? 1 : 0,
    borderColor: theme.colors.muted,
    backgroundColor: colour ?? theme.colors[tone],
  }),
}));
