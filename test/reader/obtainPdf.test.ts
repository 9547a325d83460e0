import assert from "node:assert/strict";
import { test } from "node:test";

import { findCachedPdf, saveLastPage } from "../../src/db/repositories/cachedPdfs";
import { saveListedPapers } from "../../src/db/repositories/papers";
import { obtainPdf } from "../../src/reader/obtainPdf";
import { pdfRenderer } from "../../src/reader/pdfRenderer";
import { trimPdfCache } from "../../src/reader/trimPdfCache";
import { refusalIn } from "../../src/remote/arxiv/refusals";
import { captureText, needsCaptures } from "../support/captures";
import { addClip } from "../support/clips";
import { cutShort } from "../support/hosts";
import { idNumbered, listedPaper, REVISED_ID, WITHDRAWN_ID } from "../support/papers";
import { pdfOfPages, pdfReply } from "../support/pdfs";
import { offlineRuntime, onlineRuntime } from "../support/runtime";

/** The real engine needs a browser. This one gives every file the same number of pages. */
async function reading(t, pageCount = 10) {
  const { runtime, hosts } = await onlineRuntime(t);
  const { takeJob, finishJob } = pdfRenderer(runtime).engineProps;
  void (async () => {
    for (;;) await finishJob((await takeJob()).id, { answer: pageCount });
  })();
  const obtain = (arxivId, version = null, options = {}) =>
    obtainPdf(runtime, { arxivId, version }, { urgency: "tapped", ...options });
  return { runtime, hosts, obtain };
}

test("files are cached by version, and offline an older one answers for the latest", async (t) => {
  const { runtime, hosts, obtain } = await reading(t);
  await saveListedPapers(runtime.db, [listedPaper(REVISED_ID, { version: 2 })], 0);
  await obtain(REVISED_ID, 1);
  runtime.network.online = false;
  assert.equal((await obtain(REVISED_ID)).version, 1);
  await assert.rejects(obtain(REVISED_ID, 2), { kind: "offline" });
  runtime.network.online = true;
  assert.deepEqual(
    [(await obtain(REVISED_ID)).version, (await obtain(REVISED_ID)).version, hosts.requests.length],
    [2, 2, 2],
  );
});

for (const [fault, reply, expected] of [
  ["a sign-in page", () => new Response("<h1>Hotel Wi-Fi</h1>"), /not a PDF/],
  ["a captcha", () => new Response("<title>arXiv reCAPTCHA</title>"), /captcha/],
  ["an empty reply", () => new Response(""), /not a PDF/],
  [
    "half a file",
    async (_, sample) => new Response((await (await sample()).arrayBuffer()).slice(0, 9000)),
    /cut off/,
  ],
  ["a dropped connection", cutShort, /download stopped/],
  [
    "a file over 250 MB",
    () => new Response("%PDF-", { headers: { "content-length": "250000001" } }),
    /250 MB/,
  ],
]) {
  test(`${fault} is named and leaves nothing, and a retry works`, async (t) => {
    const { runtime, hosts, obtain } = await reading(t);
    const mend = hosts.answer("/pdf/", reply);
    await assert.rejects(obtain(REVISED_ID), expected);
    assert.equal(runtime.files.contents.size, 0);
    mend();
    assert.equal((await obtain(REVISED_ID)).version, 2);
  });
}

test("5,000 pages are accepted and 5,001 refused", async (t) => {
  assert.equal((await (await reading(t, 5000)).obtain(REVISED_ID)).pageCount, 5000);
  await assert.rejects((await reading(t, 5001)).obtain(REVISED_ID), /5,000/);
});

test("a cancelled download leaves nothing, and a withdrawal has its own kind", async (t) => {
  const { runtime, obtain } = await reading(t);
  const leaving = new AbortController();
  await assert.rejects(
    obtain(REVISED_ID, null, { signal: leaving.signal, onProgress: () => leaving.abort() }),
    { kind: "cancelled" },
  );
  await assert.rejects(obtain(WITHDRAWN_ID), { kind: "withdrawn" });
  assert.equal(runtime.files.contents.size, 0);
});

test("the cache drops its longest unused file first, and never a clipped or queued paper's", async (t) => {
  const { runtime, hosts, obtain } = await reading(t);
  const bytes = await pdfOfPages(1);
  hosts.answer("/pdf/", pdfReply(bytes));
  const papers = [1, 2, 3, 4].map((number) => listedPaper(idNumbered(number)));
  await saveListedPapers(runtime.db, papers, 0);
  for (const { arxivId } of papers) await obtain(arxivId);
  await addClip(runtime, { arxivId: idNumbered(1) });
  await runtime.db.run("INSERT INTO read_next (arxiv_id, position, added_at) VALUES (?, 0, 0)", [
    idNumbered(2),
  ]);
  await saveLastPage(runtime.db, papers[2], 1, runtime.clock.now() + 1);

  const cached = async () =>
    (await Promise.all(papers.map((paper) => findCachedPdf(runtime.db, paper)))).map(Boolean);
  await trimPdfCache(runtime, 3 * bytes.length);
  assert.deepEqual(await cached(), [true, true, true, false]);
  await trimPdfCache(runtime, 0);
  assert.deepEqual(
    [await cached(), (await runtime.files.list("pdfs")).length],
    [[true, true, false, false], 2],
  );
});

test("when the engine dies its job goes to a new one, and a job that kills two is refused", async () => {
  const { ask, generation, engineProps: engine } = pdfRenderer(await offlineRuntime());
  const request = { kind: "count", file: { path: "a", size: 1 } };
  const survivor = ask(request);
  await engine.takeJob();
  engine.dom.onRenderProcessGone();
  await engine.finishJob((await engine.takeJob()).id, { answer: 7 });
  assert.deepEqual([await survivor, generation.getState()], [7, 1]);

  const killer = ask(request);
  for (let death = 0; death < 2; death++)
    await engine.takeJob().then(engine.dom.onContentProcessDidTerminate);
  await assert.rejects(killer, /renderer stopped/);
});

test("the page on show is drawn before work asked for earlier, and abandoned work is not done", async () => {
  const { ask, engineProps: engine } = pdfRenderer(await offlineRuntime());
  const asked = [
    ask({ page: 1 }, { priority: "background" }),
    ask({ page: 2 }, { priority: "ahead", signal: AbortSignal.abort() }),
    ask({ page: 3 }),
  ];
  const outcomes = Promise.allSettled(asked);
  const served = [];
  while (served.length < 2) {
    const { id, request } = await engine.takeJob();
    await engine.finishJob(id, { answer: served.push(request.page) });
  }
  assert.deepEqual([served, (await outcomes)[1].reason.kind], [[3, 1], "cancelled"]);
});

test("arXiv's own error pages are told apart", needsCaptures, () => {
  const kinds = ["404_withdrawn", "404_no-html", "404_file-unavailable", "500_pdf-failed"].map(
    (name) => refusalIn(captureText(`arxiv/rendered/http/${name}_rendered.html`)).kind,
  );
  assert.deepEqual(kinds, ["withdrawn", "no-html", "unavailable", "unavailable"]);
});
