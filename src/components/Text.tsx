import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "../styles/themes";
import { typeScale } from "../styles/tokens";

export type TextVariant = keyof typeof typeScale;
export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone };

export function Text({
  variant = "body",
  tone = "text",
  style,
  ...props
}: TextProps): ReactElement {
  return <NativeText {...props} style={[styles.text(variant, tone), style]} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: Tone) => ({
    ...typeScale[variant],
    color: theme.colors[tone],
  }),
}));
