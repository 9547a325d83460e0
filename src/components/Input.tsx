import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { size, space, typeScale } from "../styles/tokens";
import { surfaces } from "./surfaces";

/** The themed text box under TextField and SearchField. */
export function Input({ style, ...props }: TextInputProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <TextInput
      {...props}
      placeholderTextColor={theme.colors.muted}
      style={[surfaces.pill, styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: size.target,
    paddingHorizontal: space.lg,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: theme.colors.text,
  },
}));
