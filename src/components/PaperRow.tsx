import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../styles/tokens";
import { MathText } from "./MathText";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Props = Omit<TappableProps, "children"> & {
  /** The listing number, where the row has one. */
  number?: number;
  title: string;
  byline: string;
  /** Lines under the authors. They hold no control, as the whole row is one. */
  children?: ReactNode;
};

export function PaperRow({
  number,
  title,
  byline,
  children,
  style,
  ...props
}: Props): ReactElement {
  return (
    <Tappable {...props} style={[styles.row, style]}>
      {number !== undefined && (
        <Text variant="figure" tone="second" style={styles.number}>
          {number}
        </Text>
      )}
      <View style={styles.lines}>
        <MathText variant="strong" source={title} />
        <MathText variant="label" tone="second" numberOfLines={2} source={byline} />
        {children}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
  number: { minWidth: 26, marginLeft: -6, fontSize: 14, textAlign: "right" },
  lines: { flex: 1, gap: space.xs },
});
