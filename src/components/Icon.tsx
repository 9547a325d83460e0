import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { Tone } from "../styles/themes";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; label?: string };

/** Decoration, unless it has a label. */
export function Icon({ name, size = 20, tone = "second", label }: Props): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Feather
      role="img"
      aria-label={label}
      aria-hidden={!label}
      name={name}
      size={size}
      color={theme.colors[tone]}
    />
  );
}
