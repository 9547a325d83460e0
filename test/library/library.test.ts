import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { purchasePrompt } from "../../src/billing/subscription";
import {
  addToBundle,
  deleteBundle,
  listBundles,
  moveToBundle,
  updateBundle,
} from "../../src/db/repositories/bundles";
import { listClipCards } from "../../src/db/repositories/clipCards";
import { saveListedPapers } from "../../src/db/repositories/papers";
import { bundleShelf, listShelf, moveOnShelf, READ_NEXT } from "../../src/db/repositories/shelves";
import { createBundle } from "../../src/library/createBundle";
import { setQueued } from "../../src/library/readNext";
import { nameKey } from "../../src/model/bundle";
import { bibliographyOf } from "../../src/paper/bibliography";
import { addClip, ALL_CLIPS } from "../support/clips";
import { idNumbered, listedPaper } from "../support/papers";
import { holds } from "../support/property";
import { offlineRuntime } from "../support/runtime";

const [A, B, C] = [1, 2, 3].map(idNumbered);
const named = (name, project = null) => ({ name, colour: "#3B82F6", project });

async function library() {
  const runtime = await offlineRuntime();
  await saveListedPapers(
    runtime.db,
    [A, B, C].map((id) => listedPaper(id)),
    0,
  );
  const idsOn = async (shelf) => (await listShelf(runtime.db, shelf)).map(({ arxivId }) => arxivId);
  const bundle = (name, project?) =>
    createBundle(runtime, named(name, project)).then(async () =>
      (await listBundles(runtime.db)).at(-1),
    );
  return { runtime, db: runtime.db, idsOn, bundle };
}

test("names are 1 to 60 characters and unique regardless of case, and projects join the one in use", async () => {
  const { db, bundle } = await library();
  const { id } = await bundle("Étale", "Thesis");
  for (const name of [" étale ", "E\u0301TALE"])
    await assert.rejects(bundle(name), /already have a bundle called “Étale”/);
  await assert.rejects(bundle("  "), /Give the bundle a name/);
  await assert.rejects(bundle("x".repeat(61)), /60 characters, and this has 61/);
  const other = await bundle("𝒩".repeat(60), " thesis");
  assert.equal(other.project, "Thesis");
  await updateBundle(db, id, named("ÉTALE"));
  await assert.rejects(updateBundle(db, other.id, named("étale")), { kind: "name" });
});

test("a name's key ignores case, spacing and how its accents are composed", () =>
  holds(
    fc.property(fc.stringMatching(/^[a-zÀ-žΑ-ωа-яẞ ]*$/), (name) =>
      [name.toUpperCase(), name.toLowerCase(), name.normalize("NFD"), ` ${name}\t`].every(
        (variant) => nameKey(variant) === nameKey(name),
      ),
    ),
    500,
  ));

test("taps that race cannot pass the free limit", async () => {
  const { runtime, db } = await library();
  const created = await Promise.all([..."abcde"].map((name) => createBundle(runtime, named(name))));
  assert.deepEqual([created.filter(Boolean).length, (await listBundles(db)).length], [3, 3]);
  assert.deepEqual(purchasePrompt(runtime).getState(), {
    open: true,
    reason: "The free plan holds 3 bundles.",
  });
});

test("a paper is in a bundle once, also after a move, and each bundle has its own order", async () => {
  const { db, bundle, idsOn } = await library();
  const [first, second] = [(await bundle("first")).id, (await bundle("second")).id];
  for (const id of [A, B, C, A]) await addToBundle(db, first, id, 0);
  for (const id of [A, C]) await addToBundle(db, second, id, 0);
  await moveToBundle(db, A, first, second, 0);
  await moveOnShelf(db, bundleShelf(first), C, { to: 0 });
  assert.deepEqual(
    [await idsOn(bundleShelf(first)), await idsOn(bundleShelf(second))],
    [
      [C, B],
      [A, C],
    ],
  );
});

test("undoing a removal from Read Next puts the paper back in its place", async () => {
  const { runtime, idsOn } = await library();
  for (const id of [A, B, C, A]) await setQueued(runtime, id, true);
  await setQueued(runtime, B, false);
  assert.deepEqual(await idsOn(READ_NEXT), [A, C]);
  await runtime.toasts.current.getState().action.run();
  assert.deepEqual(await idsOn(READ_NEXT), [A, B, C]);
});

test("a step counts from where the paper is stored, also straight after a drag, and stops at either end", async () => {
  const { runtime, db, idsOn } = await library();
  for (const id of [A, B, C]) await setQueued(runtime, id, true);
  await Promise.all([
    moveOnShelf(db, READ_NEXT, A, { to: 2 }),
    moveOnShelf(db, READ_NEXT, C, { by: -1 }),
    moveOnShelf(db, READ_NEXT, C, { by: -1 }),
    moveOnShelf(db, READ_NEXT, A, { by: 1 }),
  ]);
  assert.deepEqual(await idsOn(READ_NEXT), [C, B, A]);
});

test("a removal undone after a reordering still returns to its place", async () => {
  const { runtime, db, idsOn } = await library();
  for (const id of [A, B, C]) await setQueued(runtime, id, true);
  await setQueued(runtime, A, false);
  await moveOnShelf(db, READ_NEXT, C, { by: -1 });
  await runtime.toasts.current.getState().action.run();
  assert.deepEqual(await idsOn(READ_NEXT), [A, C, B]);
});

test("a bundled, queued and clipped paper keeps all three through a new version, and outlives its bundle", async () => {
  const { runtime, db, bundle, idsOn } = await library();
  const { id } = await bundle("topic");
  await Promise.all([
    addToBundle(db, id, A, 0),
    setQueued(runtime, A, true),
    addClip(runtime, { arxivId: A }),
    addClip(runtime, { arxivId: B }),
  ]);
  await saveListedPapers(db, [listedPaper(A, { version: 2 })], 1);
  const clips = await listClipCards(db, { ...ALL_CLIPS, bundleId: id }, 9);
  assert.deepEqual(
    [
      await idsOn(bundleShelf(id)),
      await idsOn(READ_NEXT),
      clips.map((clip) => [clip.version, clip.latestVersion]),
    ],
    [[A], [A], [[1, 2]]],
  );

  await deleteBundle(db, id);
  assert.deepEqual(
    [await idsOn(READ_NEXT), (await listClipCards(db, ALL_CLIPS, 9)).length],
    [[A], 2],
  );
});

test("two parts of one paper get different BibTeX keys", async () => {
  const parts = [A, B].map((id) => listedPaper(id, { title: "One long shared title, part " + id }));
  const { bibtex } = await bibliographyOf((await library()).db, parts);
  assert.equal(new Set(bibtex.match(/@misc\{.*/g)).size, 2);
});
