import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { size } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { surfaces } from "./surfaces";
import { Tappable, type TappableProps } from "./Tappable";

type Props = Omit<TappableProps, "children"> & {
  icon: IconName;
  label: string;
  look?: "pill" | "floating" | "chosen" | "bare";
};

export function IconButton({ icon, label, look = "pill", style, ...props }: Props): ReactElement {
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[
        styles.round,
        look !== "bare" && surfaces.pill,
        look === "floating" && surfaces.floating,
        look === "chosen" && surfaces.chosen,
        style,
      ]}
    >
      <Icon name={icon} tone={look === "chosen" ? "onAccent" : "second"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
