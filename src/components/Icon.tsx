import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { Tone } from "../styles/themes";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

export function Icon({ name, size = 20, tone = "second" }: Props): ReactElement {
  const { theme } = useUnistyles();
  return <Feather aria-hidden name={name} size={size} color={theme.colors[tone]} />;
}
