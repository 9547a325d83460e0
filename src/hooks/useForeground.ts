import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs on mount, and each time the app comes back to the foreground. */
export function useForeground(handler: () => void): void {
  const onForeground = useEffectEvent(handler);
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") onForeground();
    });
    return () => subscription.remove();
  }, []);
}
