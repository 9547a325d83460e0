import { type ReactElement, useEffect, useLayoutEffect, useRef } from "react";

import type { PagerProps } from "../../src/services/pager";

const STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function BrowserPager({
  index,
  onIndexChange,
  swipeEnabled,
  children,
}: PagerProps): ReactElement {
  const strip = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    strip.current?.scrollTo({ left: index * strip.current.clientWidth });
  }, [index]);

  useEffect(() => {
    function turn({ key }: KeyboardEvent): void {
      const next = index + (STEP_BY_KEY[key] ?? 0);
      if (next !== index && children[next]) onIndexChange(next);
    }
    window.addEventListener("keydown", turn);
    return () => window.removeEventListener("keydown", turn);
  });

  return (
    <div
      ref={strip}
      style={{
        position: "absolute",
        inset: 0,
        display: "flex",
        overflowX: swipeEnabled ? "auto" : "hidden",
        scrollSnapType: "x mandatory",
      }}
      onScrollEnd={({ currentTarget }) =>
        onIndexChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
      }
    >
      {children.map((child) => (
        <div
          key={child.key}
          style={{
            display: "flex",
            flex: "0 0 100%",
            scrollSnapAlign: "start",
            scrollSnapStop: "always",
          }}
        >
          {child}
        </div>
      ))}
    </div>
  );
}
