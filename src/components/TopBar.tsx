import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../styles/tokens";
import { IconButton } from "./IconButton";
import { surfaces } from "./surfaces";
import { Text } from "./Text";

type Props = { title?: string; onBack?(): void; children?: ReactNode };

/** A tab's large title, or Back and a smaller one. Children are the controls at the right. */
export function TopBar({ title, onBack, children }: Props): ReactElement {
  return (
    <View style={[surfaces.column, styles.bar]}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <View style={surfaces.fill}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={onBack ? "title" : "display"}
            numberOfLines={onBack ? 2 : 1}
            adjustsFontSizeToFit={!onBack}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target + 2 * space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.md,
  },
});
