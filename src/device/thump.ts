import { Presets } from "react-native-pulsar";

export function thump(): void {
  Presets.System.impactMedium();
}
