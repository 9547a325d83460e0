import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../styles/tokens";
import { surfaces } from "./surfaces";

/** A screen's ground, clear of the status bar and of a landscape notch. */
export function Screen({ children }: { children?: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={styles.screen(top, left, right)}>{children}</View>;
}

/** A short screen's scrolling column. Long lists use FlashList with a FootSpace. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View style={[surfaces.column, styles.stack]}>{children}</View>
      <FootSpace />
    </ScrollView>
  );
}

/** Lets a list's end scroll clear of the floating bar and the home bar. */
export function FootSpace(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: size.footClearance + bottom }} />;
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingTop,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.screen,
  }),
  stack: { gap: space.md, paddingTop: space.xs },
}));
