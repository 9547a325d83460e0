import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../styles/tokens";
import { surfaces } from "./surfaces";
import { Text } from "./Text";

/** Rows on one rounded ground, with a line between them. */
export function Card({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, place) => (
        <View key={row.key} style={surfaces.cardSlice(place === 0, place === rows.length - 1)}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function CardHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="fact" tone="muted" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.md },
});
