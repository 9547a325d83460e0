import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";

import fc from "fast-check";

import { readInk } from "../../src/db/repositories/ink";
import { createDesk } from "../../src/ink/desk";
import { openInkSession } from "../../src/ink/inkSession";
import { decodePoints, encodePoints } from "../../src/model/ink";
import { moveView, toPagePoint, WHOLE_PAGE } from "../../src/model/pageView";
import { addClip, strokeThrough } from "../support/clips";
import { faultyRuntime } from "../support/faults";
import { holds } from "../support/property";
import { memoryServices } from "../support/services";

const SQUARE = { frame: { width: 1000, height: 1000 }, page: { width: 1000, height: 1000 } };
const across = (y) => strokeThrough([0.1, y], [0.9, y]);
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

async function writing(strokes = []) {
  const device = await faultyRuntime(await memoryServices());
  const { db } = device.runtime;
  const { id } = await addClip(device.runtime, { strokes });
  const session = await openInkSession(db, id);
  const desk = createDesk(session);
  desk.state.setState({ writing: true });
  const heights = (list) => list.map(({ points }) => points[0].y);
  return {
    device,
    db,
    id,
    session,
    desk,
    shown: () => heights(session.state.getState().strokes),
    stored: () => settle().then(async () => heights((await readInk(db, id)).strokes)),
    /** Plays steps such as "down pen 10 20"; any name but "pen" is a finger. */
    play(...steps) {
      for (const [phase, name, x, y] of steps.map((step) => step.split(" "))) {
        desk.handle(
          phase,
          { id: name, isPen: name === "pen", x: Number(x), y: Number(y), pressure: 0.5 },
          SQUARE,
        );
      }
    },
  };
}

test("stored points come back within a ten-thousandth of the page", () =>
  holds(
    fc.property(
      fc.array(fc.record({ x: fraction, y: fraction, pressure: fraction }), {
        minLength: 1,
        size: "large",
      }),
      (points) =>
        decodePoints(encodePoints(points)).every(({ x, y, pressure }, place) => {
          const original = points[place];
          return (
            Math.hypot(x - original.x, y - original.y) < 1e-4 &&
            Math.abs(pressure - original.pressure) < 0.01
          );
        }),
    ),
  ));

test("zooming keeps the spot under the fingers", () =>
  holds(
    fc.property(fraction, fraction, fc.double({ min: 1, max: 20, noNaN: true }), (x, y, ratio) => {
      const spot = { x: x * 1000, y: y * 1000 };
      const after = toPagePoint(SQUARE, moveView(SQUARE, WHOLE_PAGE, spot, spot, ratio), spot);
      return Math.hypot(after.x - x, after.y - y) < 1e-9;
    }),
  ));

test("after any edits the stored draft is what shows, and discarding it restores the last Done", () =>
  holds(
    fc.asyncProperty(
      fc.array(fc.constantFrom("add", "erase", "undo", "redo", "wait", "done"), {
        maxLength: 25,
        size: "max",
      }),
      async (edits) => {
        const { session, shown, stored } = await writing([across(0.99)]);
        let done = shown();
        for (const [place, edit] of edits.entries()) {
          if (edit === "add") session.add(across(place / 100));
          else if (edit === "erase")
            session.erase(session.state.getState().strokes.slice(0, 1), false);
          else if (edit === "wait") await settle();
          else if (edit === "done") done = await session.settle("keep").then(shown);
          else session[edit]();
        }
        assert.deepEqual(await stored(), shown());
        await session.settle("discard");
        assert.deepEqual([await stored(), shown()], [done, done]);
      },
    ),
    60,
  ));

test("two strokes and an undo during a slow save leave one", async () => {
  const { db, session, stored } = await writing();
  let release;
  const slow = db.transaction(() => new Promise((resolve) => (release = resolve)));
  session.add(across(0.1));
  session.add(across(0.2));
  await settle();
  session.undo();
  release();
  await slow;
  assert.deepEqual(await stored(), [0.1]);
});

test("undo reaches back 200 steps", async () => {
  const { session, shown } = await writing();
  for (let step = 0; step < 205; step++) session.add(across(0.5));
  for (let step = 0; step < 205; step++) session.undo();
  assert.equal(shown().length, 5);
});

test("a failed save keeps the strokes, and the retry stores them", async () => {
  const { device, session, shown, stored } = await writing();
  const { finished } = await device.run("full", 0, () => {
    session.add(across(0.1));
    return session.settle("keep");
  });
  assert.deepEqual([finished, shown(), await stored()], [false, [0.1], []]);
  await session.settle("keep");
  assert.deepEqual([await stored(), session.state.getState().failure], [[0.1], null]);
});

test("a damaged ink row is an error, and its bytes are untouched", async () => {
  const { db, id } = await writing([across(0.5)]);
  for (const points of ["[1,2", "[1,2]", '["a",1,2]', "null", ""]) {
    await db.run("UPDATE ink_strokes SET points = ?", [points]);
    await assert.rejects(openInkSession(db, id), { kind: "damaged-ink" });
    assert.deepEqual(await db.all("SELECT points FROM ink_strokes"), [{ points }]);
  }
});

test("one fast drag of the eraser takes every stroke that it crosses, as one undo step", async () => {
  const { desk, session, shown, play } = await writing([across(0.2), across(0.4), across(0.8)]);
  desk.state.setState({ tool: "eraser" });
  play("down a 500 100", "move a 500 300", "move a 500 700", "up a");
  assert.deepEqual(shown(), [0.8]);
  session.undo();
  assert.deepEqual(shown(), [0.2, 0.4, 0.8]);
});

test("what a palm erased before the pen landed comes back", async () => {
  const { desk, shown, play } = await writing([across(0.2), across(0.8)]);
  desk.state.setState({ tool: "eraser" });
  play("down palm 500 800", "down pen 500 200", "up pen", "up palm");
  assert.deepEqual(shown(), [0.8]);
});

test("a cancelled touch leaves no stroke, a cancelled pen keeps its own, and one beside the page is dropped", async () => {
  const { shown, play } = await writing();
  play(
    "down a 100 100",
    "move a 200 100",
    "cancel a",
    "down a 100 -50",
    "up a",
    "down pen 100 300",
    "cancel pen",
  );
  assert.deepEqual(shown(), [0.3]);
});
