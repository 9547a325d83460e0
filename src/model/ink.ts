import { Failure } from "./failure";
import type { Point } from "./pageView";

/** `x` and `y` are fractions of the page's width and height. */
export type InkPoint = Point & { pressure: number };

export type InkTool = "pen" | "highlighter";

/** `width` is a fraction of the page's width. `seq` orders a clip's strokes. */
export type InkStroke = {
  seq: number;
  tool: InkTool;
  colour: string;
  width: number;
  points: InkPoint[];
};

const POSITION_STEPS = 10_000;
const PRESSURE_STEPS = 100;

/** Points as a JSON list of whole-number steps, each from the point before. */
export function encodePoints(points: InkPoint[]): string {
  const values = points.flatMap(({ x, y, pressure }) =>
    [x * POSITION_STEPS, y * POSITION_STEPS, pressure * PRESSURE_STEPS].map(Math.round),
  );
  return JSON.stringify(values.map((value, place) => value - (values[place - 3] ?? 0)));
}

function stepsIn(encoded: string): number[] | null {
  try {
    const steps = JSON.parse(encoded);
    return steps.length > 0 && steps.length % 3 === 0 && steps.every(Number.isInteger)
      ? steps
      : null;
  } catch {
    return null;
  }
}

export function decodePoints(encoded: string): InkPoint[] {
  const steps = stepsIn(encoded);
  if (!steps)
    throw new Failure(
      "damaged-ink",
      "This clip's ink is damaged and cannot be shown. It has been left as it is.",
    );
  const points: InkPoint[] = [];
  for (let place = 0, x = 0, y = 0, pressure = 0; place < steps.length; place += 3) {
    x += steps[place] ?? 0;
    y += steps[place + 1] ?? 0;
    pressure += steps[place + 2] ?? 0;
    points.push({
      x: x / POSITION_STEPS,
      y: y / POSITION_STEPS,
      pressure: pressure / PRESSURE_STEPS,
    });
  }
  return points;
}
