import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  keepInFrame,
  moveView,
  type PageView,
  type Point,
  type Stage,
  toggleZoom,
  WHOLE_PAGE,
} from "../model/pageView";
import { motion } from "../styles/tokens";

/** How far a zoomed page must be pulled past its side to turn it. */
const PULL_TO_TURN = 90;
const COAST_SECONDS = 0.15;
const GLIDE = { duration: motion.moveMs };

type Handlers = { onTap(): void; onPullPast(step: number): void };

export type Zoom = {
  /** Follows the fingers. */
  live: SharedValue<PageView>;
  /** Where the last gesture ended. */
  settled: PageView;
  jumpTo(view: PageView): void;
  glideTo(view: PageView): void;
  gesture(handlers: Handlers): ComposedGesture;
};

/** `origin` is where the stage's frame starts in the view that takes the gestures. */
export function useZoom(stage: Stage, origin: Point): Zoom {
  const live = useSharedValue(WHOLE_PAGE);
  const pulled = useSharedValue(0);
  const [settled, setSettled] = useState(WHOLE_PAGE);

  const glideTo = (view: PageView): void => {
    live.set(withTiming(view, GLIDE));
    setSettled(view);
  };
  const jumpTo = (view: PageView): void => {
    live.set(view);
    setSettled(view);
  };

  function gesture({ onTap, onPullPast }: Handlers): ComposedGesture {
    const pinch = Gesture.Pinch()
      .onChange(({ focalX, focalY, scaleChange }) => {
        "worklet";
        const at = { x: focalX - origin.x, y: focalY - origin.y };
        live.set(moveView(stage, live.get(), at, at, scaleChange));
      })
      .onEnd(() => {
        "worklet";
        scheduleOnRN(setSettled, live.get());
      });
    const pan = Gesture.Pan()
      .enabled(settled.scale > 1)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        "worklet";
        const { scale, x, y } = keepInFrame(stage, live.get());
        const wantedX = x + pulled.get() + changeX;
        const view = keepInFrame(stage, { scale, x: wantedX, y: y + changeY });
        pulled.set(wantedX - view.x);
        live.set(view);
      })
      .onEnd(({ velocityX, velocityY }, lifted) => {
        "worklet";
        const { scale, x, y } = live.get();
        const pull = pulled.get();
        pulled.set(0);
        if (!lifted) return;
        if (Math.abs(pull) > PULL_TO_TURN) scheduleOnRN(onPullPast, -Math.sign(pull));
        else
          scheduleOnRN(
            glideTo,
            keepInFrame(stage, {
              scale,
              x: x + velocityX * COAST_SECONDS,
              y: y + velocityY * COAST_SECONDS,
            }),
          );
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(24)
      .runOnJS(true)
      .onStart(({ x, y }) =>
        glideTo(toggleZoom(stage, settled, { x: x - origin.x, y: y - origin.y })),
      );
    const tap = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(onTap);
    return Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, tap));
  }

  return { live, settled, jumpTo, glideTo, gesture };
}
