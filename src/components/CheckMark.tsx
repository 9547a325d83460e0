import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "../styles/tokens";
import { Icon } from "./Icon";
import { surfaces } from "./surfaces";

/** The look of a choice. The control around it carries the role and the state. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View style={[styles.ring, checked && surfaces.chosen]}>
      {checked && <Icon name="check" size={15} tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: theme.colors.muted,
  },
}));
