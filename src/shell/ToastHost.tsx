import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { openSheets } from "../components/Sheet";
import { Toast } from "../components/Toast";
import { useRuntime } from "../hooks/useRuntime";
import { size, space } from "../styles/tokens";

const GLANCE_MS = 2200;
const READ_MS = 5000;

export function ToastHost(): ReactElement {
  const { toasts } = useRuntime();
  const toast = useStore(toasts.current);
  const { top, bottom } = useSafeAreaInsets();
  const overSheet = useStore(openSheets) > 0;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(toasts.dismiss, toast.action || toast.isError ? READ_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  function act(): void {
    toasts.dismiss();
    Promise.resolve(toast?.action?.run()).catch(toasts.showError);
  }

  const lift = Math.max(bottom, keyboardHeight, space.lg) + size.footClearance - space.xl;
  return (
    <View
      role="status"
      style={styles.host(
        overSheet ? { top: top + space.md } : { bottom: lift },
        toast?.action !== undefined,
      )}
    >
      {toast && (
        <Toast key={toast.id} text={toast.text} actionLabel={toast.action?.label} onAction={act} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: (edge: { top: number } | { bottom: number }, tappable: boolean) => ({
    position: "absolute",
    ...edge,
    maxWidth: "90%",
    alignSelf: "center",
    pointerEvents: tappable ? "auto" : "none",
  }),
});
