import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius } from "../styles/tokens";

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.done(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 4,
    width: "100%",
    borderRadius: radius.round,
    overflow: "hidden",
    backgroundColor: theme.colors.edge,
  },
  done: (percent: number) => ({
    height: "100%",
    width: `${percent}%`,
    backgroundColor: theme.colors.accent,
  }),
}));
