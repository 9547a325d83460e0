import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { Tone } from "../styles/themes";

export function Spinner({ tone = "muted" }: { tone?: Tone }): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label="Working" color={theme.colors[tone]} />;
}
