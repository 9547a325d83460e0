import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import fc from "fast-check";

import { papersBy, SAMPLE_AUTHORS } from "../../dev/samples/authors";
import { literatureReply } from "../../dev/server/inspire/literature";
import { readAuthorReports } from "../../src/citations/authorReports";
import { citationRefresh } from "../../src/citations/citationRefresh";
import { trackAuthor } from "../../src/db/repositories/authors";
import { weeklyDelta } from "../../src/model/citations";
import { authorQuery } from "../../src/remote/inspire/authorQuery";
import { searchAuthors } from "../../src/remote/inspire/authors";
import { fetchAuthorPapers, fetchInspireBibtex } from "../../src/remote/inspire/literature";
import { captureText, needsCaptures } from "../support/captures";
import { cutShort } from "../support/hosts";
import { holds } from "../support/property";
import { onlineRuntime } from "../support/runtime";
import { TODAY } from "../support/services";

const HOUR = 3_600_000;
const TAPPED = { urgency: "tapped" };
const authorOf = ({ recid, bai }) => ({
  inspireId: String(recid),
  name: bai,
  bai,
  institution: null,
});

async function tracking(t, ...samples) {
  const { runtime, hosts } = await onlineRuntime(t);
  for (const sample of samples) await trackAuthor(runtime.db, authorOf(sample), "watch", true, 0);
  const { state, refresh } = citationRefresh(runtime);
  async function refreshAfter(hours) {
    runtime.clock.time += hours * HOUR;
    await refresh();
    return readAuthorReports(runtime.db);
  }
  return { runtime, hosts, state, refreshAfter };
}

test("the delta counts from the latest snapshot that is at least 7 days older", () => {
  const delta = (...older) =>
    weeklyDelta([
      { takenAt: 0, totalCitations: 112 },
      ...older.map(([hours, totalCitations]) => ({ takenAt: -hours * HOUR, totalCitations })),
    ]);
  assert.equal(delta([167, 100]), null);
  assert.deepEqual(delta([167, 105], [168, 100], [720, 50]), { change: 12, since: -168 * HOUR });
  assert.deepEqual(delta([720, 120]), { change: -8, since: -720 * HOUR });
});

test("13 authors take 27 requests, never two at once, with progress after each, and none again within 12 hours", async (t) => {
  const { hosts, state, refreshAfter } = await tracking(t, ...SAMPLE_AUTHORS.slice(0, 13));
  let [inFlight, most] = [0, 0];
  const shown = [];
  hosts.answer("", async (_, sample) => {
    most = Math.max(most, ++inFlight);
    shown.push(state.getState().progress);
    await sleep(2);
    inFlight--;
    return sample();
  });
  await Promise.all([refreshAfter(0), refreshAfter(0)]);
  await refreshAfter(11.9);
  assert.deepEqual([most, state.getState().progress], [1, null]);
  assert.deepEqual(
    shown,
    Array.from({ length: 27 }, (_, done) => ({ done, total: 27 })),
  );
  assert.equal((await refreshAfter(0.2))[0].totals.length, 2);
});

test("a month on, the report has the change, the citing papers and the author's new paper", async (t) => {
  const { refreshAfter } = await tracking(t, SAMPLE_AUTHORS[0]);
  const [first] = await refreshAfter(0);
  const [later] = await refreshAfter(31 * 24);
  assert.deepEqual([first.delta, later.delta.change, later.citingPapers.length], [null, 62, 62]);
  assert.ok(
    later.newPapers.length > 0 &&
      later.newPapers.every(({ addedAt }) => addedAt > Date.parse(TODAY)),
  );
});

test("a 429 is waited out, and 2,500 papers are paged", async (t) => {
  const prolific = SAMPLE_AUTHORS.find(({ earlyPapers }) => earlyPapers === 2500);
  const { runtime, hosts, refreshAfter } = await tracking(t, prolific);
  const mend = hosts.answer("page=2", () => (mend(), new Response("", { status: 429 })));
  const [{ totals }] = await refreshAfter(0);
  assert.equal(
    totals[0].totalCitations,
    papersBy(prolific, TODAY).reduce((sum, { citations }) => sum + citations, 0),
  );
  assert.deepEqual(
    [
      hosts.requests.filter((url) => url.includes("authors.recid")).length,
      runtime.clock.slept.includes(5000),
    ],
    [4, true],
  );
});

for (const [fault, reply] of Object.entries({
  "an empty reply": (url) => literatureReply(url, []),
  "a partial reply": async (_, sample) => {
    const { hits } = await (await sample()).json();
    return Response.json({ hits: { ...hits, hits: hits.hits.slice(-5) } });
  },
  "a reply that is not JSON": () => new Response("<html>"),
  "a cut connection": cutShort,
})) {
  test(`${fault} for one author keeps their last numbers and the others' new ones`, async (t) => {
    const { hosts, state, refreshAfter } = await tracking(t, ...SAMPLE_AUTHORS.slice(0, 2));
    await refreshAfter(0);
    hosts.answer("authors.recid%3A9000001", reply);
    assert.deepEqual(
      (await refreshAfter(24)).map(({ totals }) => totals.length),
      [1, 2],
    );
    assert.deepEqual(Object.keys(state.getState().failures), ["9000001"]);
  });
}

test("losing the connection mid-refresh keeps what was done, and the next refresh does the rest", async (t) => {
  const { runtime, hosts, state, refreshAfter } = await tracking(t, ...SAMPLE_AUTHORS.slice(0, 3));
  const mend = hosts.answer(
    "authors.recid%3A9000002",
    (_, sample) => ((runtime.network.online = false), sample()),
  );
  assert.deepEqual(
    [(await refreshAfter(0)).map(({ totals }) => totals.length), state.getState().progress],
    [[1, 0, 0], null],
  );
  mend();
  runtime.network.online = true;
  assert.deepEqual(
    [(await refreshAfter(0)).map(({ totals }) => totals.length), state.getState().failures],
    [[1, 1, 1], {}],
  );
});

test("a merged author moves to the surviving record with their history", async (t) => {
  const { hosts, refreshAfter } = await tracking(t, SAMPLE_AUTHORS[0]);
  await refreshAfter(0);
  hosts.answer("control_number", () => Response.json({ hits: { total: 0, hits: [] } }));
  hosts.answer(
    "/authors/9000001",
    () => new Response(null, { status: 301, headers: { location: "9000002" } }),
  );
  const reports = await refreshAfter(24);
  assert.deepEqual(
    reports.map(({ author, kinds, totals }) => [author.inspireId, kinds, totals.length]),
    [["9000002", ["watch"], 2]],
  );
});

test("an author without a BAI is asked about by the papers whose counts rose", async (t) => {
  const { hosts, refreshAfter } = await tracking(t, SAMPLE_AUTHORS[0]);
  hosts.answer(
    "/authors",
    async (_, sample) =>
      new Response((await (await sample()).text()).replace("INSPIRE BAI", "OTHER")),
  );
  await refreshAfter(0);
  await refreshAfter(24);
  assert.match(
    new URL(hosts.requests.at(-1)).searchParams.get("q"),
    /^\(refersto:recid:\d+ or refersto:recid:\d+\) and da >= 2026-12-31$/,
  );
});

test("a fourth profile and an eleventh watched author pass the free limit", async (t) => {
  const { runtime } = await tracking(t);
  for (const [kind, limit] of Object.entries({ profile: 3, watch: 10 })) {
    const track = (place) =>
      trackAuthor(runtime.db, authorOf(SAMPLE_AUTHORS[place]), kind, false, 0);
    for (let place = 0; place < limit; place++) await track(place);
    await track(0);
    await assert.rejects(track(limit), { kind: "free-limit" });
  }
});

test("every kind of identifier is recognised as people type it", () => {
  for (const [typed, query] of Object.entries({
    " 983328 ": { recid: "983328" },
    "https://inspirehep.net/authors/983328?ui-citation-summary=true": { recid: "983328" },
    "inspirehep.net/author/profile/E.Witten.1": { q: 'ids.value:"E.Witten.1"' },
    "juan.m.maldacena.1": { q: 'ids.value:"Juan.M.Maldacena.1"' },
    "inspire-00136372": { q: 'ids.value:"INSPIRE-00136372"' },
    "https://orcid.org/0000-0002-4085-871x": { q: 'ids.value:"0000-0002-4085-871X"' },
    'name:"Witten" (Edward) [IAS] OR \'t Hooft': { q: "name Witten Edward IAS or 't Hooft" },
  })) {
    assert.deepEqual(authorQuery(typed), query);
  }
  assert.throws(
    () => authorQuery("https://inspirehep.net/literature/451647"),
    /not an INSPIRE author profile/,
  );
});

test("no typed name reaches INSPIRE as syntax", () =>
  holds(
    fc.property(fc.stringMatching(/^[a-z :"()[\]{}\\^~*?!]*$/), (signs) =>
      /^[\w ]+$/.test(authorQuery(`Ada ${signs}`).q),
    ),
    300,
  ));

test("real replies parse to the right values", needsCaptures, async (t) => {
  const {
    runtime: { remote },
    hosts,
  } = await tracking(t);
  const serve = (body, status = 200) => hosts.answer("", () => new Response(body, { status }));
  const search = (name, typed, status?) => (
    serve(captureText(`inspire/${name}.json`), status),
    searchAuthors(remote, typed, TAPPED)
  );
  assert.deepEqual(await search("author-search-by-name", "Witten"), [
    {
      inspireId: "983328",
      name: "Edward Witten",
      bai: "Edward.Witten.1",
      institution: "Princeton, Inst. Advanced Study",
    },
    { inspireId: "983327", name: "Louis Witten", bai: "L.Witten.1", institution: "Cincinnati U." },
  ]);
  assert.equal((await search("author-search-by-bai", "Juan.M.Maldacena.1"))[0].inspireId, "999108");
  assert.equal((await search("author-record", "1013123"))[0].name, "Enrico Conti");
  assert.deepEqual(await search("error-404", "1", 404), []);
  await assert.rejects(search("error-400-window", "Witten", 400), /400/);

  const papersOf = (body) => (serve(body), fetchAuthorPapers(remote, { inspireId: "1" }, TAPPED));
  const asWholeSearch = (hits) => JSON.stringify({ hits: { total: hits.length, hits } });
  const reviews = await papersOf(captureText("inspire/literature-search-fields.json"));
  assert.deepEqual([reviews.length, reviews.filter(({ arxivId }) => !arxivId).length], [176, 41]);
  const firstPage = captureText("inspire/literature-search-full.json");
  await assert.rejects(papersOf(firstPage), /only 10 of 55/);
  assert.equal(
    (await papersOf(asWholeSearch(JSON.parse(firstPage).hits.hits))).reduce(
      (sum, { citations }) => sum + citations,
      0,
    ),
    132,
  );
  assert.equal(
    (await papersOf(asWholeSearch([JSON.parse(captureText("inspire/literature-record.json"))])))[0]
      .recid,
    "20",
  );

  for (const entry of captureText("inspire/bibtex-entries.bib")
    .trim()
    .split(/\n+(?=@)/)) {
    const arxivId = /eprint = "(.+)"/.exec(entry)?.[1];
    serve(entry);
    if (arxivId) assert.equal(await fetchInspireBibtex(remote, arxivId, TAPPED), entry);
  }
});
