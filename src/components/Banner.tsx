import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { surfaces } from "./surfaces";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = {
  text: string;
  icon?: IconName;
  busy?: boolean;
  tone?: "second" | "warning" | "danger";
  action?: { label: string; run(): unknown };
};

/** A line of status beside content that stays usable. */
export function Banner({ text, icon, busy, tone = "second", action }: Props): ReactElement {
  return (
    <View style={[surfaces.card, styles.banner]} aria-live="polite">
      {busy ? (
        <Spinner />
      ) : (
        <Icon name={icon ?? (tone === "danger" ? "alert-circle" : "info")} size={16} tone={tone} />
      )}
      <Text variant="label" tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable onPress={action.run} style={styles.action}>
          <Text variant="action">{action.label}</Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "45%",
    alignItems: "center",
    justifyContent: "center",
  },
});
