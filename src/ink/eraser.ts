import type { InkStroke } from "../model/ink";
import type { Point, Size } from "../model/pageView";

type Box = { left: number; top: number; right: number; bottom: number };

const boxes = new WeakMap<Point[], Box>();

function boxOf(points: Point[]): Box {
  const box =
    boxes.get(points) ??
    points.reduce(
      ({ left, top, right, bottom }, { x, y }) => ({
        left: Math.min(left, x),
        top: Math.min(top, y),
        right: Math.max(right, x),
        bottom: Math.max(bottom, y),
      }),
      { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
    );
  boxes.set(points, box);
  return box;
}

function distanceToSegment(point: Point, start: Point, end: Point): number {
  const [across, down] = [end.x - start.x, end.y - start.y];
  const along =
    ((point.x - start.x) * across + (point.y - start.y) * down) / (across ** 2 + down ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(point.x - start.x - share * across, point.y - start.y - share * down);
}

const sideOf = (point: Point, start: Point, end: Point): number =>
  (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);

function distanceBetweenSegments(a: Point, b: Point, c: Point, d: Point): number {
  if (sideOf(c, a, b) * sideOf(d, a, b) < 0 && sideOf(a, c, d) * sideOf(b, c, d) < 0) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/**
 * The strokes that an eraser touches on its way between two points. It tests segments, not samples, so fast
 * strokes and fast erasing are caught. `radius` is a fraction of the page's width.
 */
export function strokesTouched(
  strokes: InkStroke[],
  from: Point,
  to: Point,
  radius: number,
  page: Size,
): InkStroke[] {
  const aspect = page.height / page.width;
  const square = ({ x, y }: Point): Point => ({ x, y: y * aspect });
  const swept = boxOf([from, to]);
  return strokes.filter(({ points, width }) => {
    const reach = radius + width / 2;
    const { left, top, right, bottom } = boxOf(points);
    if (
      Math.max(
        left - swept.right,
        swept.left - right,
        (top - swept.bottom) * aspect,
        (swept.top - bottom) * aspect,
      ) > reach
    )
      return false;
    return points.some(
      (point, place) =>
        distanceBetweenSegments(
          square(from),
          square(to),
          square(points[place - 1] ?? point),
          square(point),
        ) <= reach,
    );
  });
}
