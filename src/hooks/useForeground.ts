import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs on mount, each time the app comes back to the foreground, and whenever `circumstance` changes. */
export function useForeground(handler: () => unknown, circumstance?: string | boolean): void {
  const onForeground = useEffectEvent(handler);
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onForeground();
    });
    return () => subscription.remove();
  }, [circumstance]);
}
