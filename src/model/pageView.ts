// The one geometry of a page on screen. What gestures call on the UI thread is marked as a worklet.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Region = Point & Size;

/** A page in a frame: `page` is its size when it just fits. */
export type Stage = { frame: Size; page: Size };

/** How far the page is enlarged, and how far its centre is from the frame's. */
export type PageView = Point & { scale: number };

export const WHOLE_PAGE: PageView = { scale: 1, x: 0, y: 0 };
export const LAST_ZOOM_STEP = 4;
const MAX_SCALE = 8;

export function fitInside(page: Size, box: Size): Size {
  "worklet";
  const scale = Math.min(box.width / page.width, box.height / page.height);
  return { width: page.width * scale, height: page.height * scale };
}

export function keepInFrame({ frame, page }: Stage, { scale, x, y }: PageView): PageView {
  "worklet";
  const spareX = Math.max(0, (page.width * scale - frame.width) / 2);
  const spareY = Math.max(0, (page.height * scale - frame.height) / 2);
  return {
    scale,
    x: Math.min(spareX, Math.max(-spareX, x)),
    y: Math.min(spareY, Math.max(-spareY, y)),
  };
}

/** Enlarges by `ratio` while the spot that was at `from` in the frame moves to `to`. */
export function moveView(
  stage: Stage,
  view: PageView,
  from: Point,
  to: Point,
  ratio: number,
): PageView {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * ratio));
  const growth = scale / view.scale;
  const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
  return keepInFrame(stage, {
    scale,
    x: to.x - centre.x - (from.x - centre.x - view.x) * growth,
    y: to.y - centre.y - (from.y - centre.y - view.y) * growth,
  });
}

/** A double tap: twice the size around that spot, or back to the whole page. */
export function toggleZoom(stage: Stage, view: PageView, at: Point): PageView {
  return view.scale > 1 ? WHOLE_PAGE : moveView(stage, view, at, at, 2);
}

/** The zoom button: 1, 2, 4, and back to 1. */
export function stepZoom(stage: Stage, view: PageView): PageView {
  const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
  return view.scale >= LAST_ZOOM_STEP
    ? WHOLE_PAGE
    : moveView(stage, view, centre, centre, (view.scale < 2 ? 2 : LAST_ZOOM_STEP) / view.scale);
}

/** Where the page lies in the frame. */
export function pageBounds({ frame, page }: Stage, { scale, x, y }: PageView): Region {
  const [width, height] = [page.width * scale, page.height * scale];
  return { x: (frame.width - width) / 2 + x, y: (frame.height - height) / 2 + y, width, height };
}

/** A spot in the frame as a fraction of the page's width and height. */
export function toPagePoint(stage: Stage, view: PageView, spot: Point): Point {
  const { x, y, width, height } = pageBounds(stage, view);
  return { x: (spot.x - x) / width, y: (spot.y - y) / height };
}

export function ontoPage({ x, y }: Point): Point {
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** The fraction of the page that is in the frame or within `margin` of it. */
export function visibleRegion(stage: Stage, view: PageView, margin: number): Region {
  const start = ontoPage(toPagePoint(stage, view, { x: -margin, y: -margin }));
  const end = ontoPage(
    toPagePoint(stage, view, { x: stage.frame.width + margin, y: stage.frame.height + margin }),
  );
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

/** The same zoom at the top of another page. From a right-hand column, reading goes on in the left one. */
export function viewAfterTurn(stage: Stage, { scale, x }: PageView): PageView {
  return keepInFrame(stage, { scale, x: Math.abs(x), y: Infinity });
}
