import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { motion } from "../styles/tokens";

export type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
};

/** The base of every control: a role, and a look for pressed and disabled. */
export function Tappable({
  style,
  role = "button",
  disabled,
  onPress,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      delayLongPress={motion.longPressMs}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
