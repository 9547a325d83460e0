import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../styles/tokens";
import { surfaces } from "./surfaces";

/** Floats controls over the head of a full-screen page. */
export function FloatingTop({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[surfaces.column, surfaces.stack, styles.top(top + space.md)]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  top: (top: number) => ({ position: "absolute", top }),
});
