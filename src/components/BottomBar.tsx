import { type ReactElement, type ReactNode, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { size, space } from "../styles/tokens";

/** Floats a row of controls over the foot of a screen. With `fades`, text that scrolls under them fades out. */
export function BottomBar({
  fades,
  children,
}: {
  fades?: boolean;
  children: ReactNode;
}): ReactElement {
  const bottom = Math.max(useSafeAreaInsets().bottom, space.lg);
  return (
    <>
      {fades && <Fade height={bottom + size.button + space.xl} />}
      <View style={styles.bar(bottom)}>{children}</View>
    </>
  );
}

function Fade({ height }: { height: number }): ReactElement {
  const { theme } = useUnistyles();
  const id = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={theme.colors.screen} stopOpacity={0} />
            <Stop offset="0.5" stopColor={theme.colors.screen} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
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
