import { getStroke } from "perfect-freehand";

import type { InkStroke } from "../model/ink";
import type { Size } from "../model/pageView";

export type Stroke = Omit<InkStroke, "seq">;
type Corner = [x: number, y: number];

/** Shapes are measured in these parts of the page's width, fine enough for whole numbers. */
export const UNITS_ACROSS = 10_000;

/** A pen stroke's outline, to fill, or a highlighter's centre line, to stroke. The screen and the export both draw this. */
export function strokeShape({ tool, width, points }: Stroke, page: Size): Corner[] {
  const unitsDown = (UNITS_ACROSS * page.height) / page.width;
  const centre = points.map(({ x, y, pressure }) => [x * UNITS_ACROSS, y * unitsDown, pressure]);
  const line =
    tool === "pen"
      ? getStroke(centre, {
          size: width * UNITS_ACROSS,
          thinning: 0.6,
          smoothing: 0.3,
          streamline: 0.15,
          simulatePressure: false,
          last: true,
        })
      : [...centre.slice(0, 1), ...centre];
  return line.map(([x = 0, y = 0]) => [Math.round(x), Math.round(y)]);
}
