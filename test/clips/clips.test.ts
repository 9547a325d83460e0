import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { deleteClips } from "../../src/clips/saveClip";
import { countClips, listClipCards } from "../../src/db/repositories/clipCards";
import { findClip, saveNote } from "../../src/db/repositories/clips";
import { addClip, ALL_CLIPS, strokeThrough } from "../support/clips";
import { atEveryWrite, faultyRuntime } from "../support/faults";
import { holds } from "../support/property";
import { offlineRuntime } from "../support/runtime";
import { memoryServices } from "../support/services";

const pagesFound = async (db, filter) =>
  (await listClipCards(db, { ...ALL_CLIPS, ...filter }, 99)).map(({ pageNumber }) => pageNumber);

test("a failure, a full disk or a kill at any write leaves a whole clip or nothing", async () => {
  const tried = await atEveryWrite(
    memoryServices,
    addClip,
    async ({ db, files }, finished, when) => {
      assert.deepEqual(
        [await countClips(db), files.contents.size],
        finished ? [1, 2] : [0, 0],
        when,
      );
    },
  );
  assert.ok(tried > 20);
});

test("on a full disk the half-written clip is removed at once", async () => {
  const device = await faultyRuntime(await memoryServices());
  assert.equal((await device.run("full", 3, addClip)).finished, false);
  assert.equal(device.runtime.files.contents.size, 0);
});

test("deleting a clip takes its files, ink and search entry", async () => {
  const runtime = await offlineRuntime();
  const { id } = await addClip(runtime, { text: "instanton", strokes: [strokeThrough([0, 0])] });
  await deleteClips(runtime, [id]);
  assert.deepEqual(
    [
      runtime.files.contents.size,
      await runtime.db.all("SELECT 1 FROM ink_strokes UNION SELECT 1 FROM images"),
    ],
    [0, []],
  );
  await addClip(runtime);
  assert.deepEqual(await pagesFound(runtime.db, { query: "instanton" }), []);
});

test("search covers notes, page text, titles and authors, as they are typed", async () => {
  const runtime = await offlineRuntime();
  await addClip(runtime, {
    pageNumber: 1,
    note: String.raw`Check $\beta$ 量子反常 → Проверить NOT done`,
    text: "The Kähler potential",
  });
  await addClip(runtime, {
    pageNumber: 2,
    arxivId: "hep-th/9711200",
    paper: { title: "Strings on AdS$_3$", authors: [String.raw`A. M\"uller`] },
  });
  for (const [query, pages] of Object.entries({
    KAHL: [1],
    beta: [1],
    反常: [1],
    провер: [1],
    "→": [1],
    "müller ads3": [2],
    "hep-th/9711200": [2],
    '"check" NOT': [1],
    "check OR strings": [],
    "": [2, 1],
  })) {
    assert.deepEqual(await pagesFound(runtime.db, { query }), pages, query);
  }
  assert.deepEqual(await pagesFound(runtime.db, { arxivId: "2701.00001" }), [1]);
});

test("a note is found by its own text, whatever signs it holds", async () => {
  const runtime = await offlineRuntime();
  const { id } = await addClip(runtime);
  await holds(
    fc.asyncProperty(fc.stringMatching(/^[a-cé1反 "'*:()^+.-]{1,12}$/), async (note) => {
      await saveNote(runtime.db, id, note, 0);
      assert.deepEqual(await pagesFound(runtime.db, { query: note }), [4]);
    }),
    300,
  );
});

test("a note of 5,000 characters is saved, and a longer one is kept whole as a draft", async () => {
  const runtime = await offlineRuntime();
  const { id } = await addClip(runtime);
  const [fits, tooLong] = ["𝒩".repeat(5000), "x".repeat(5001)];
  await saveNote(runtime.db, id, fits, 0);
  await saveNote(runtime.db, id, tooLong, 0);
  const { note, overlongNote } = await findClip(runtime.db, id);
  assert.deepEqual([note, overlongNote], [fits, tooLong]);
});
