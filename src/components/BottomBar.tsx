import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../styles/tokens";

/** Floats a row of controls over the foot of a screen. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={styles.bar(Math.max(bottom, space.lg))}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: (bottom: number) => ({
    position: "absolute",
    bottom,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    flexDirection: "row",
    justifyContent: "center",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  }),
});
