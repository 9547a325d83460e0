import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "../styles/themes";
import { size, space } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { surfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

const TONES = { primary: "onAccent", plain: "text", danger: "danger" } satisfies Record<
  string,
  Tone
>;

type Props = Omit<TappableProps, "children"> & {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  /** A tall button that shares a BottomBar's width. */
  floating?: boolean;
};

export function Button({
  label,
  kind = "plain",
  icon,
  busy,
  floating,
  style,
  onPress,
  ...props
}: Props): ReactElement {
  const tone = TONES[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[
        surfaces.pill,
        styles.button,
        floating && surfaces.floating,
        floating && styles.tall,
        kind === "primary" && surfaces.chosen,
        style,
      ]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="action" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: 18,
    paddingVertical: space.xs,
  },
  tall: { flex: 1, minHeight: size.button, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: "center" },
});
