import type { ReactElement } from "react";
import { type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../styles/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField({ label, ...props }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {props.value !== "" && (
        <IconButton
          icon="x"
          label="Clear"
          look="bare"
          style={styles.clear}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingHorizontal: size.target },
  glass: { position: "absolute", left: space.lg, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
