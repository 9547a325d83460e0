import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { sampleHosts } from "../../dev/server/sampleHosts";
import { saveListing } from "../../src/db/repositories/listings";
import { findPaper, saveListedPapers, searchStoredPapers } from "../../src/db/repositories/papers";
import { saveFollowedSubjects } from "../../src/db/repositories/subjects";
import { completePaper } from "../../src/paper/completePaper";
import { linkTarget } from "../../src/paper/linkTarget";
import { parseAbstractPage } from "../../src/remote/arxiv/abstractPage";
import { parseApiPapers, searchApi } from "../../src/remote/arxiv/api";
import { captureText, needsCaptures } from "../support/captures";
import { listedPaper, REVISED_ID, WITHDRAWN_ID } from "../support/papers";
import { holds, mutationsOf, resultOrRefusal } from "../support/property";
import { offlineRuntime, onlineRuntime } from "../support/runtime";
import { TODAY } from "../support/services";

const TAPPED = { urgency: "tapped" };

test("the API completes a paper once a day, and an older listing does not undo it", async (t) => {
  const { runtime, hosts } = await onlineRuntime(t);
  await completePaper(runtime, REVISED_ID, TAPPED);
  const completed = await findPaper(runtime.db, REVISED_ID);
  assert.deepEqual(
    [completed.version, completed.withdrawn, Boolean(completed.doi)],
    [2, false, true],
  );

  await saveListedPapers(
    runtime.db,
    [listedPaper(REVISED_ID), listedPaper(REVISED_ID, { version: 2 })],
    0,
  );
  await completePaper(runtime, REVISED_ID, TAPPED);
  assert.deepEqual(await findPaper(runtime.db, REVISED_ID), completed);
  assert.equal(hosts.requests.filter((url) => url.includes("id_list")).length, 1);
});

test("when the API refuses, the abstract page gives the paper and its withdrawal", async (t) => {
  const { runtime, hosts } = await onlineRuntime(t);
  hosts.answer("/api/query", () => new Response("", { status: 400 }));
  await completePaper(runtime, WITHDRAWN_ID, TAPPED);
  assert.equal((await findPaper(runtime.db, WITHDRAWN_ID)).withdrawn, true);

  await saveListedPapers(runtime.db, [listedPaper(WITHDRAWN_ID, { version: 3 })], 0);
  assert.equal((await findPaper(runtime.db, WITHDRAWN_ID)).withdrawn, false);
});

test("a replacement that the API does not know yet is completed from its abstract page", async (t) => {
  const { runtime, hosts } = await onlineRuntime(t);
  const entries = [
    {
      index: 1,
      kind: "replacement",
      paper: listedPaper(REVISED_ID, { version: null, hasHtml: null }),
    },
  ];
  await saveFollowedSubjects(runtime.db, ["hep-th"], 0);
  await saveListing(runtime.db, { subject: "hep-th", day: TODAY, source: "new", entries }, 0);
  hosts.answer("/api/query", (url) => sampleHosts(url, Date.parse("2027-01-05")));
  await completePaper(runtime, REVISED_ID, TAPPED);
  const { version, comments } = await findPaper(runtime.db, REVISED_ID);
  assert.deepEqual([version, comments.slice(0, 3)], [2, "v2:"]);
});

test("an unknown id is named, and nothing is stored", async (t) => {
  const { runtime } = await onlineRuntime(t);
  await assert.rejects(completePaper(runtime, "2701.99999", TAPPED), /no paper 2701.99999/);
  assert.equal(await findPaper(runtime.db, "2701.99999"), null);
});

test("search words stay text, on the device and at arXiv", async (t) => {
  const { db } = await offlineRuntime();
  await saveListedPapers(
    db,
    [listedPaper("2701.00001", { authors: ["Mu\u0308ller"] }), listedPaper("2701.00002")],
    0,
  );
  assert.deepEqual(
    (await searchStoredPapers(db, '"muller" %', 9)).map(({ arxivId }) => arxivId),
    ["2701.00001"],
  );

  const { runtime, hosts } = await onlineRuntime(t);
  await searchApi(runtime.remote, 'the x" OR cat:y&z', TAPPED);
  const terms = ["x", "cat", "y", "z"].map((word) => `(ti:"${word}" OR au:"${word}")`);
  assert.equal(new URL(hosts.requests[0]).searchParams.get("search_query"), terms.join(" AND "));
});

test("the HTML reader stays on arXiv", () => {
  const links = [
    "https://arxiv.org/html/2701.00001v1#S2",
    "https://arxiv.org.example.org/",
    "https://arxiv.org@example.org/",
    "javascript:void 0",
    "file:///a",
  ];
  assert.deepEqual(
    links.map((link) => linkTarget(link)),
    ["reader", "browser", "browser", "nowhere", "nowhere"],
  );
  assert.equal(linkTarget("https://example.org/embedded-video", true), "nowhere");
});

test("a damaged API reply gives whole papers or a named refusal", async () => {
  const xml = await sampleHosts(
    new URL(`https://export.arxiv.org/api/query?id_list=${REVISED_ID},${WITHDRAWN_ID}`),
    Date.parse(TODAY),
  ).text();
  await holds(
    fc.asyncProperty(mutationsOf(xml), async (damaged) =>
      ((await resultOrRefusal(() => parseApiPapers(damaged))) ?? []).every(
        ({ title, version }) => title && version,
      ),
    ),
    300,
  );
});

test("real API replies and abstract pages give the right values", needsCaptures, async () => {
  const api = (name) => parseApiPapers(captureText(`arxiv/api/${name}.xml`));
  const [higgs] = await api("id_1207.7214_collaboration");
  assert.deepEqual(
    [higgs.version, higgs.authors, higgs.doi, higgs.journalRef],
    [
      2,
      ["The ATLAS Collaboration"],
      "10.1016/j.physletb.2012.08.020",
      "Phys.Lett. B716 (2012) 1-29",
    ],
  );
  assert.deepEqual(
    [(await api("search_100-entries")).length, await api("empty_unknown-id")],
    [100, []],
  );
  await assert.rejects(api("error_bad-id"), /incorrect id format/);

  const [fromApi] = await api("id_hep-th_9711200");
  const fromPage = parseAbstractPage(captureText("arxiv/abs/hep-th_9711200.html"));
  for (const field of [
    "arxivId",
    "version",
    "title",
    "authors",
    "categories",
    "doi",
    "journalRef",
    "comments",
    "withdrawn",
  ])
    assert.deepEqual(fromPage[field], fromApi[field], field);
  assert.equal(
    parseAbstractPage(captureText("arxiv/abs/0902.4054_withdrawn.html")).withdrawn,
    true,
  );
});
