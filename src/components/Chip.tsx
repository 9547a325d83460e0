import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { surfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Props = Omit<TappableProps, "children" | "style"> & {
  label: string;
  chosen?: boolean;
  icon?: IconName;
  opensMenu?: boolean;
};

export function Chip({ label, chosen, icon, opensMenu, ...props }: Props): ReactElement {
  const tone = chosen ? "onAccent" : "text";
  return (
    <Tappable aria-label={label} {...props} style={styles.target}>
      <View style={[surfaces.pill, styles.chip, chosen && surfaces.chosen]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="fact" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {opensMenu && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways into its parent's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.row}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: "center" },
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
  },
  label: { maxWidth: 220 },
  bleed: { marginHorizontal: -space.lg },
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
  },
});
