import assert from "node:assert/strict";
import { test } from "node:test";

import { exportClips } from "../../src/export/exportClips";
import { openRuntime } from "../../src/runtime/runtime";
import { addClip, strokeThrough } from "../support/clips";
import { findPixels, plainJpeg, readPdfPages } from "../support/pdfs";
import { offlineRuntime } from "../support/runtime";

const isDark = (red, green, blue) => red + green + blue < 100;

async function exported(fields) {
  const runtime = await offlineRuntime();
  const { id } = await addClip(runtime, { image: plainJpeg(), ...fields });
  const pages = await readPdfPages(
    await runtime.files.read((await exportClips(runtime, [id])).path),
  );
  assert.equal(pages.length, 1);
  return pages[0];
}

test("after a cold start, offline, 50 clips give 50 pages in order, none blank, and 51 are refused", async () => {
  const first = await offlineRuntime();
  const ids = [];
  for (let pageNumber = 1; pageNumber <= 51; pageNumber++)
    ids.unshift((await addClip(first, { pageNumber, image: plainJpeg("black"), height: 60 })).id);
  const runtime = await openRuntime(first);
  await assert.rejects(exportClips(runtime, ids), /at most 50/);

  const pages = await readPdfPages(
    await runtime.files.read((await exportClips(runtime, ids.slice(1))).path),
  );
  assert.deepEqual(
    pages.map(({ text }) => Number(/page (\d+)/.exec(text)[1])),
    Array.from({ length: 50 }, (_, place) => 50 - place),
  );
  for (const page of pages) assert.ok(findPixels(await page.draw(), isDark).count > 100_000);
});

test("Greek, maths, accents, Cyrillic, Chinese and Japanese each leave ink, and other scripts a mark", async () => {
  for (const note of "反常かカ働Пя∂μǖ𝒩") {
    const page = await exported({ note, height: 20 });
    assert.ok(
      page.text.normalize("NFKC").startsWith(note.normalize("NFKC")) &&
        findPixels(await page.draw(), isDark).count > 5,
      note,
    );
  }
  assert.match(
    (await exported({ note: "反常 Проверить ∂μ न (a) \\" })).text,
    /反常 Проверить ∂μ \[U\+0928\] \(a\) \\/,
  );
});

test("a note of 5,000 characters is never cut, whatever its shape", async () => {
  for (const note of [
    "word ".repeat(1000),
    "W".repeat(5000),
    "反".repeat(5000),
    "a\n".repeat(2500),
  ]) {
    const { text, height } = await exported({ note });
    assert.ok(
      text.replace(/[\s¶]/g, "").startsWith(`${note.replace(/\s/g, "")}Samplepaper`),
      note.slice(0, 5),
    );
    assert.ok(height < 14_400);
  }
});

test("3,000 authors are shortened, and an old id keeps its slash", async () => {
  const authors = Array.from({ length: 3000 }, (_, number) => `A${number}`);
  assert.match(
    (await exported({ arxivId: "hep-th/9711200", paper: { authors } })).text,
    /A9\s\+2990\narXiv:hep-th\/9711200v1/,
  );
});

test("a highlighter does not darken where it crosses itself", async () => {
  const loop = {
    ...strokeThrough([0.2, 0.2], [0.8, 0.8], [0.8, 0.2], [0.2, 0.8]),
    tool: "highlighter",
    colour: "#FACC15",
    width: 0.022,
  };
  const context = (await (await exported({ strokes: [loop], height: 595 })).draw()).getContext(
    "2d",
  );
  const colourAt = (share) => [...context.getImageData(1190 * share, 1190 * share, 1, 1).data];
  assert.deepEqual(colourAt(0.5), colourAt(0.3));
  assert.ok(colourAt(0.5)[2] < 200);
});

test("a cancelled export leaves no file", async () => {
  const runtime = await offlineRuntime();
  const { id } = await addClip(runtime, { image: plainJpeg() });
  const leaving = new AbortController();
  await assert.rejects(
    exportClips(runtime, [id, id], { signal: leaving.signal, onProgress: () => leaving.abort() }),
    { kind: "cancelled" },
  );
  assert.equal(runtime.files.contents.size, 2);
});
