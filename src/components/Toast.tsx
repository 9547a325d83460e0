import type { ReactElement } from "react";
import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { motion, radius, shadow, size, space } from "../styles/tokens";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = { text: string; actionLabel?: string; onAction(): void };

export function Toast({ text, actionLabel, onAction }: Props): ReactElement {
  const still = useReducedMotion();
  return (
    <EaseView
      initialAnimate={{ opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={still ? { type: "none" } : { type: "timing", duration: motion.fadeMs }}
    >
      <View style={styles.toast}>
        <Text variant="label" tone="onAccent" style={styles.text}>
          {text}
        </Text>
        {actionLabel !== undefined && (
          <Tappable onPress={onAction} style={styles.action}>
            <Text variant="action" tone="onAccent" style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Tappable>
        )}
      </View>
    </EaseView>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.toast,
    backgroundColor: theme.colors.accent,
    boxShadow: shadow.floating,
  },
  text: { flexShrink: 1, paddingVertical: space.sm },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
}));
