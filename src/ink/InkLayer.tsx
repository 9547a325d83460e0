import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";

import type { InkStroke } from "../model/ink";
import type { Region, Size } from "../model/pageView";
import { HIGHLIGHTER } from "../styles/inks";
import { type Stroke, strokeShape, UNITS_ACROSS } from "./strokeShape";

/** Fills its parent, and draws its children on the page at `bounds`. Zooming changes the bounds, so ink stays sharp. */
export function InkLayer({
  bounds,
  children,
}: {
  bounds: Region;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${bounds.x} ${bounds.y}) scale(${bounds.width / UNITS_ACROSS})`}>
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function FinishedStrokes({
  strokes,
  page,
}: {
  strokes: InkStroke[];
  page: Size;
}): ReactElement[] {
  return strokes.map((stroke) => (
    <StrokePath key={stroke.seq} testID="ink-stroke" stroke={stroke} page={page} />
  ));
}

const pathOf = (stroke: Stroke, page: Size): string => `M${strokeShape(stroke, page).join(" ")}`;

/** The same picture in far fewer elements, for a capture: each run of one pen's strokes is a single path. */
export function MergedStrokes({
  strokes,
  page,
}: {
  strokes: InkStroke[];
  page: Size;
}): ReactElement[] {
  const runs: { first: InkStroke; path: string }[] = [];
  for (const stroke of strokes) {
    const last = runs.at(-1);
    if (stroke.tool === "pen" && last?.first.colour === stroke.colour)
      last.path += pathOf(stroke, page);
    else runs.push({ first: stroke, path: pathOf(stroke, page) });
  }
  return runs.map(({ first, path }) => <InkPath key={first.seq} stroke={first} path={path} />);
}

export function StrokePath({
  stroke,
  page,
  testID,
}: {
  stroke: Stroke;
  page: Size;
  testID?: string;
}): ReactElement {
  return <InkPath testID={testID} stroke={stroke} path={pathOf(stroke, page)} />;
}

function InkPath({
  stroke,
  path,
  testID,
}: {
  stroke: Stroke;
  path: string;
  testID?: string;
}): ReactElement {
  if (stroke.tool === "pen") return <Path testID={testID} d={path} fill={stroke.colour} />;
  // One stroked path is painted once, so it does not darken where it crosses itself.
  return (
    <Path
      testID={testID}
      d={path}
      fill="none"
      stroke={stroke.colour}
      strokeOpacity={HIGHLIGHTER.opacity}
      strokeWidth={stroke.width * UNITS_ACROSS}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a layer of its own keeps one layer's changes from repainting the other.
  layer: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    _web: { willChange: "transform", contain: "strict" },
  },
});
