import type { ReactElement, ReactNode } from "react";
import { type TextInputProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, space } from "../styles/tokens";
import { Input } from "./Input";
import { surfaces } from "./surfaces";
import { Text } from "./Text";

type Props = TextInputProps & { label: string; error?: string | null; beside?: ReactNode };

export function TextField({ label, error, beside, style, ...props }: Props): ReactElement {
  const refused = Boolean(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="second">
        {label}
      </Text>
      <View style={surfaces.row}>
        <Input
          {...props}
          aria-label={label}
          style={[styles.box, refused && styles.refused, style]}
        />
        {beside}
      </View>
      {refused && (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: space.xs },
  box: { flex: 1, minWidth: 0, borderRadius: radius.card, paddingVertical: space.md },
  refused: { borderColor: theme.colors.danger },
}));
