import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { scheduleOnRN } from "react-native-worklets";

import { motion, space } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TRIGGER_DISTANCE = 80;
const LONGEST_SWIPE = 150;

type Props = {
  label: string;
  icon: IconName;
  onSwipe(): void; /** A mouse's swipe ends in a click, which the row should ignore while `swiping`. */
  children(swiping: boolean): ReactNode;
};

/** A row that acts when it is swiped to the right. */
export function SwipeRow({ label, icon, onSwipe, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const [swiping, setSwiping] = useState(false);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX(16)
    .failOffsetY([-14, 14])
    .onStart(() => {
      "worklet";
      scheduleOnRN(setSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      offset.set(Math.min(LONGEST_SWIPE, Math.max(0, translationX)));
    })
    .onEnd(({ translationX }, lifted) => {
      "worklet";
      if (lifted && translationX > TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(
        withTiming(0, { duration: motion.fadeMs }, () => {
          "worklet";
          scheduleOnRN(setSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={slid}>
        {swiping && (
          <View style={styles.reveal}>
            <Icon name={icon} tone="onAccent" />
            <Text variant="caption" tone="onAccent">
              {label}
            </Text>
          </View>
        )}
        {children(swiping)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  reveal: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -LONGEST_SWIPE,
    width: LONGEST_SWIPE,
    alignItems: "flex-end",
    justifyContent: "center",
    gap: space.xs,
    paddingRight: space.lg,
    backgroundColor: theme.colors.accent,
  },
}));
