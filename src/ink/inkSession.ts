import { createStore, type StoreApi } from "zustand/vanilla";

import type { Sql } from "../db/database";
import { readInk, settleInkDraft, writeInkDraft } from "../db/repositories/ink";
import type { InkStroke } from "../model/ink";
import { takingTurns } from "../model/turns";

const UNDO_STEPS = 200;

type InkState = {
  strokes: InkStroke[];
  undoable: InkStroke[][];
  redoable: InkStroke[][];
  hasDraft: boolean;
  /** Why the last write failed. The strokes are still here, and the next write includes them. */
  failure: unknown;
};

export type InkSession = {
  state: StoreApi<InkState>;
  add(stroke: Omit<InkStroke, "seq">): void;
  /** With `sameStep`, one undo also takes back the erasure before it. */
  erase(strokes: InkStroke[], sameStep: boolean): void;
  undo(): void;
  redo(): void;
  /** Ends the draft, and with it the history. */
  settle(outcome: "keep" | "discard"): Promise<void>;
};

const without = (strokes: InkStroke[], others: InkStroke[]): InkStroke[] => {
  const unwanted = new Set(others);
  return strokes.filter((stroke) => !unwanted.has(stroke));
};

const settled = (strokes: InkStroke[]): InkState => ({
  strokes,
  undoable: [],
  redoable: [],
  hasDraft: false,
  failure: null,
});

/** A clip's ink while it is on screen. Every change goes to the stored draft at once. */
export async function openInkSession(db: Sql, clipId: string): Promise<InkSession> {
  const ink = await readInk(db, clipId);
  const state = createStore<InkState>(() => ({ ...settled(ink.strokes), hasDraft: ink.hasDraft }));
  let { nextSeq, strokes: stored } = ink;
  const inTurn = takingTurns();

  /** Writes whatever differs by the time its turn comes, so a slow or failed write is made good by the next. */
  function write(outcome?: "keep" | "discard"): Promise<void> {
    const turn = inTurn(async () => {
      const { strokes } = state.getState();
      await db.transaction(async (sql) => {
        if (strokes !== stored && outcome !== "discard")
          await writeInkDraft(sql, clipId, without(strokes, stored), without(stored, strokes));
        if (outcome) await settleInkDraft(sql, clipId, outcome);
      });
      stored = outcome === "discard" ? (await readInk(db, clipId)).strokes : strokes;
      state.setState(
        outcome && state.getState().strokes === strokes ? settled(stored) : { failure: null },
      );
    });
    turn.catch((failure) => state.setState({ failure }));
    return turn;
  }

  function change(next: Partial<InkState>): void {
    state.setState({ ...next, hasDraft: true });
    void write();
  }

  function step(strokes: InkStroke[]): void {
    const now = state.getState();
    change({
      strokes,
      undoable: [now.strokes, ...now.undoable].slice(0, UNDO_STEPS),
      redoable: [],
    });
  }

  function travel(from: "undoable" | "redoable", to: "undoable" | "redoable"): void {
    const now = state.getState();
    const [strokes, ...rest] = now[from];
    if (strokes) change({ strokes, [from]: rest, [to]: [now.strokes, ...now[to]] });
  }

  return {
    state,
    add: (stroke) => step([...state.getState().strokes, { ...stroke, seq: nextSeq++ }]),
    erase(erased, sameStep) {
      const strokes = without(state.getState().strokes, erased);
      if (sameStep) change({ strokes });
      else step(strokes);
    },
    undo: () => travel("undoable", "redoable"),
    redo: () => travel("redoable", "undoable"),
    settle: async (outcome) => (state.getState().hasDraft ? write(outcome) : undefined),
  };
}
