import { type PointerEvent, type ReactElement, useEffect, useRef, useState } from "react";

import type { PagerProps } from "../../src/services/pager";

const STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  PageUp: -1,
  ArrowRight: 1,
  PageDown: 1,
};
const SWIPE_DISTANCE = 50;
const WHEEL_PAUSE_MS = 200;
const MOUNTED_EACH_SIDE = 3;

/** Pages by touch, mouse, wheel and arrow keys. */
export function BrowserPager({
  index,
  onIndexChange,
  swipeEnabled,
  children,
}: PagerProps): ReactElement {
  const strip = useRef<HTMLDivElement>(null);
  const lastWheelAt = useRef(0);
  const startX = useRef<number | null>(null);
  const [dragged, setDragged] = useState(0);

  function turn(step: number): void {
    if (step !== 0 && children[index + step]) onIndexChange(index + step);
  }

  function release(step: number): void {
    startX.current = null;
    setDragged(0);
    turn(step);
  }

  const distanceOf = ({ clientX }: PointerEvent): number => clientX - (startX.current ?? clientX);

  useEffect(() => {
    function onKey({ key, target }: KeyboardEvent): void {
      const typing = target instanceof Element && target.matches("input, textarea");
      if (!typing && strip.current?.checkVisibility({ visibilityProperty: true }))
        turn(STEP_BY_KEY[key] ?? 0);
    }
    window.addEventListener("keydown", onKey);
    return () => window.removeEventListener("keydown", onKey);
  });

  const first = Math.max(0, index - MOUNTED_EACH_SIDE);
  const still = dragged !== 0 || matchMedia("(prefers-reduced-motion)").matches;
  return (
    <div
      ref={strip}
      style={{ position: "absolute", inset: 0, overflow: "clip", touchAction: "none" }}
      onPointerDown={(event) =>
        swipeEnabled && event.isPrimary ? (startX.current = event.clientX) : release(0)
      }
      onPointerMove={(event) => setDragged(distanceOf(event))}
      onPointerUp={(event) =>
        release(Math.abs(distanceOf(event)) > SWIPE_DISTANCE ? -Math.sign(distanceOf(event)) : 0)
      }
      onPointerCancel={() => release(0)}
      onWheel={({ deltaX, deltaY, timeStamp }) => {
        if (swipeEnabled && timeStamp - lastWheelAt.current > WHEEL_PAUSE_MS)
          turn(Math.sign(deltaX + deltaY));
        lastWheelAt.current = timeStamp;
      }}
    >
      {children.slice(first, index + MOUNTED_EACH_SIDE + 1).map((child, place) => (
        <div
          key={child.key}
          style={{
            position: "absolute",
            inset: 0,
            translate: `calc(${(first + place - index) * 100}% + ${dragged}px)`,
            transition: still ? "none" : "translate 200ms ease-out",
          }}
        >
          {child}
        </div>
      ))}
    </div>
  );
}
