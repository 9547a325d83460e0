import { createStore, type StoreApi } from "zustand/vanilla";

import type { InkPoint, InkTool } from "../model/ink";
import {
  keepInFrame,
  moveView,
  ontoPage,
  type PageView,
  type Stage,
  toPagePoint,
  WHOLE_PAGE,
} from "../model/pageView";
import { HIGHLIGHTER, PEN_COLOURS, PEN_WIDTHS } from "../styles/inks";
import { strokesTouched } from "./eraser";
import type { InkSession } from "./inkSession";
import { type Contact, createPointerReader, type FingerRole, type Intent } from "./pointerReader";
import type { Stroke } from "./strokeShape";

/** In screen points, so both get finer as the page is zoomed. */
const ERASER_RADIUS = 8;
const LEAST_STEP = 0.5;

export type Tool = InkTool | "eraser";
type DeskState = {
  writing: boolean;
  fingerDraws: boolean;
  tool: Tool;
  colour: string;
  width: number;
  view: PageView;
};
export type PointerPhase = "down" | "move" | "up" | "cancel";

export type Desk = {
  state: StoreApi<DeskState>;
  /** The stroke under way. It is a store of its own, so a new point redraws nothing else. */
  live: StoreApi<Stroke | null>;
  handle(phase: PointerPhase, contact: Contact, stage: Stage): void;
};

/** Turns pointer input on a clip's page into ink and zoom. Without a session the page can only be moved. */
export function createDesk(session: InkSession | undefined): Desk {
  const state = createStore<DeskState>(() => ({
    writing: false,
    fingerDraws: true,
    tool: "pen",
    colour: PEN_COLOURS[0].colour,
    width: PEN_WIDTHS[1].width,
    view: WHOLE_PAGE,
  }));
  const live = createStore<Stroke | null>(() => null);
  const reader = createPointerReader();
  let drag: { last: InkPoint; erased: boolean; reachedPage: boolean } | null = null;

  function begin({ isPen }: Contact): void {
    if (isPen) state.setState({ writing: true, fingerDraws: false });
    const { tool, ...pen } = state.getState();
    const { colour, width } = tool === "highlighter" ? HIGHLIGHTER : pen;
    if (tool !== "eraser") live.setState({ tool, colour, width, points: [] }, true);
  }

  function extend(contact: Contact, stage: Stage, { state: ink, erase }: InkSession): void {
    const view = keepInFrame(stage, state.getState().view);
    const point = { ...toPagePoint(stage, view, contact), pressure: contact.pressure };
    const screenPoint = 1 / (stage.page.width * view.scale);
    if (drag && Math.hypot(point.x - drag.last.x, point.y - drag.last.y) < LEAST_STEP * screenPoint)
      return;
    drag ??= { last: point, erased: false, reachedPage: false };

    const stroke = live.getState();
    if (stroke) {
      const kept = ontoPage(point);
      drag.reachedPage ||= kept.x === point.x && kept.y === point.y;
      live.setState({ points: [...stroke.points, { ...point, ...kept }] });
    } else {
      const touched = strokesTouched(
        ink.getState().strokes,
        drag.last,
        point,
        ERASER_RADIUS * screenPoint,
        stage.page,
      );
      if (touched.length > 0) erase(touched, drag.erased);
      drag.erased ||= touched.length > 0;
    }
    drag.last = point;
  }

  function end(kept: boolean, { add, undo }: InkSession): void {
    const stroke = live.getState();
    if (kept && stroke && drag?.reachedPage) add(stroke);
    if (!kept && drag?.erased) undo();
    live.setState(null, true);
    drag = null;
  }

  function act(intent: Intent, stage: Stage): void {
    if (intent.type === "moveView")
      return state.setState(({ view }) => ({
        view: moveView(stage, view, intent.from, intent.to, intent.ratio),
      }));
    if (!session) return;
    if (intent.type === "begin") begin(intent.contact);
    if ("contact" in intent) extend(intent.contact, stage, session);
    else end(intent.type === "finish", session);
  }

  return {
    state,
    live,
    handle(phase, contact, stage) {
      const { writing, fingerDraws } = state.getState();
      const finger: FingerRole = !writing ? "pans" : fingerDraws ? "draws" : "rests";
      const intents =
        phase === "down" || phase === "move"
          ? reader[phase](contact, finger)
          : reader[phase](contact.id);
      for (const intent of intents) act(intent, stage);
    },
  };
}
