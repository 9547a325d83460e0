import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, size, space } from "../styles/tokens";
import { surfaces } from "./surfaces";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  floating?: boolean;
  /** Tabs change what the screen shows; radios choose a setting. */
  role?: "tab" | "radio";
};

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  floating,
  role = "tab",
}: Props<Value>): ReactElement {
  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      style={[surfaces.pill, styles.capsule, floating && surfaces.floating]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role={role}
            {...(role === "tab" ? { "aria-selected": chosen } : { "aria-checked": chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && surfaces.chosen]}
          >
            <Text
              variant="action"
              tone={chosen ? "onAccent" : "text"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexDirection: "row", padding: 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  label: { textAlign: "center" },
});
