import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleEntries } from "../../dev/samples/listings";
import { newListingMarkup } from "../../dev/server/arxiv/listingMarkup";
import {
  listDayListings,
  listStoredDays,
  pruneListings,
  saveListing,
} from "../../src/db/repositories/listings";
import { findPaper, saveCompletePapers } from "../../src/db/repositories/papers";
import { saveFollowedSubjects } from "../../src/db/repositories/subjects";
import { downloadNewListing, downloadPastListing } from "../../src/feed/downloadListings";
import { dayItems } from "../../src/feed/feedItems";
import { openingPlace } from "../../src/feed/openingPlace";
import { captureText, needsCaptures } from "../support/captures";
import { cutShort } from "../support/hosts";
import { manyEntries } from "../support/papers";
import { onlineRuntime } from "../support/runtime";
import { TODAY, virtualClock } from "../support/services";

const SAMPLE_COUNT = sampleEntries("hep-th", TODAY).length;
const CAPTCHA = () => new Response("<title>arXiv reCAPTCHA</title>");
const saved = (name) => () => new Response(captureText(`arxiv/${name}`));

async function following(t, subject = "hep-th", today = TODAY) {
  const { runtime, hosts } = await onlineRuntime(t, { clock: virtualClock(today) });
  await saveFollowedSubjects(runtime.db, [subject], 0);
  const stored = async (day = today) =>
    (await listDayListings(runtime.db, day))
      .map(({ source, entries }) => `${source} ${entries.length}`)
      .join();
  return { runtime, hosts, stored, refresh: () => downloadNewListing(runtime, subject) };
}

for (const [fault, reply] of Object.entries({
  "54 of 80 rows": () =>
    new Response(
      newListingMarkup("hep-th", TODAY, manyEntries(54)).replaceAll("Total of 54", "Total of 80"),
    ),
  "a captcha": CAPTCHA,
  "changed markup": async (_, sample) =>
    new Response((await (await sample()).text()).replaceAll("list-title", "entry-title")),
  "a cut connection": cutShort,
})) {
  test(`${fault} is reported and never replaces the cache`, async (t) => {
    const { hosts, stored, refresh } = await following(t);
    await refresh();
    hosts.answer("/list/", reply);
    await assert.rejects(refresh(), { name: "Failure" });
    assert.equal(await stored(), `new ${SAMPLE_COUNT}`);
  });
}

test("RSS stands in for an unreadable page until the page reads again", async (t) => {
  const { hosts, stored, refresh } = await following(t);
  const mend = hosts.answer("/list/", CAPTCHA);
  await refresh();
  assert.equal(await stored(), `rss ${SAMPLE_COUNT}`);
  mend();
  await refresh();
  assert.equal(await stored(), `new ${SAMPLE_COUNT}`);
});

test("catch-up replaces an empty or RSS day, and never a whole /new one", async (t) => {
  const { runtime, stored } = await following(t);
  const results = [];
  for (const [source, count] of [
    ["new", 0],
    ["rss", 1],
    ["catchup", 2],
    ["rss", 1],
    ["new", 3],
    ["catchup", 4],
    ["new", 0],
  ]) {
    await saveListing(
      runtime.db,
      { subject: "hep-th", day: TODAY, source, entries: manyEntries(count) },
      0,
    );
    results.push(await stored());
  }
  assert.deepEqual(results, [
    "new 0",
    "rss 1",
    "catchup 2",
    "catchup 2",
    "new 3",
    "new 3",
    "new 3",
  ]);
});

test("a paper submitted on 14 December and listed on 7 January as 3 stays there", async (t) => {
  const { db } = (await following(t)).runtime;
  const entries = manyEntries(3);
  await saveListing(db, { subject: "hep-th", day: TODAY, source: "new", entries }, 0);
  const submittedAt = Date.parse("2026-12-14");
  await saveCompletePapers(
    db,
    [{ ...entries[2].paper, doi: null, submittedAt, updatedAt: submittedAt }],
    0,
  );
  const [listing] = await listDayListings(db, TODAY);
  assert.equal(listing.entries.find(({ paper }) => paper.submittedAt === submittedAt).index, 3);
});

test("pruning keeps a subject's newest day and every saved paper", async (t) => {
  const { db } = (await following(t)).runtime;
  await saveListing(
    db,
    { subject: "hep-th", day: "2026-01-05", source: "new", entries: manyEntries(2) },
    0,
  );
  await saveListing(
    db,
    { subject: "hep-th", day: "2026-01-06", source: "new", entries: manyEntries(1, 3) },
    0,
  );
  await db.run("INSERT INTO read_next (arxiv_id, position, added_at) VALUES ('2701.00001', 0, 0)");
  await pruneListings(db, "2026-10-09");
  assert.deepEqual(await listStoredDays(db), ["2026-01-06"]);
  const kept = await Promise.all(manyEntries(3).map(({ paper }) => findPaper(db, paper.arxivId)));
  assert.deepEqual(kept.map(Boolean), [true, false, true]);
});

test("a day is filtered by words, author or number, and keeps its numbers", () => {
  const entries = manyEntries(3);
  entries[1].paper.authors = [String.raw`A. M\"uller`];
  entries[2].paper.title = "Strings on AdS$_3$";
  const listings = [
    { subject: "hep-th", entries },
    { subject: "gr-qc", entries: manyEntries(2, 3) },
  ];
  const shown = (query) =>
    dayItems(TODAY, listings, { subjects: ["hep-th", "gr-qc"], hiddenKinds: [], query }).flatMap(
      ({ entry }) => (entry ? `${entry.subject} ${entry.index}` : []),
    );
  assert.deepEqual(["MULLER", "ads3 strings", "2", "GR-QC 1"].map(shown), [
    ["hep-th 2"],
    ["hep-th 3"],
    ["hep-th 2", "gr-qc 2"],
    ["hep-th 3"],
  ]);
});

test("the feed opens on a new day only for someone who was up to date and has been away", () => {
  const calendar = {
    newestDay: "2027-01-07",
    storedDays: ["2027-01-07", "2027-01-06", "2027-01-05"],
    unreadDays: ["2027-01-07", "2027-01-04"],
  };
  const opens = (day, minutesAway) =>
    openingPlace(
      { day, itemKey: "row", newestDay: "2027-01-06", at: 0 },
      calendar,
      minutesAway * 60_000,
    ).day;
  assert.deepEqual(
    [opens("2027-01-06", 600), opens("2027-01-06", 1), opens("2027-01-05", 600)],
    ["2027-01-07", "2027-01-06", "2027-01-05"],
  );
});

test(
  "saved pages: a paged day is joined, and catch-up gives past and empty days",
  needsCaptures,
  async (t) => {
    const { runtime, hosts, stored, refresh } = await following(t, "hep-th", "2026-07-29");
    hosts.answer("/list/", (url) =>
      saved(
        `rendered/list-new/hep-th_2026-07-29_skip${url.searchParams.get("skip") ?? 0}-show25_rendered.html`,
      )(),
    );
    hosts.answer("/catchup/", saved("rendered/catchup/hep-th_2026-07-28_rendered.html"));
    hosts.answer("/2026-09-08", saved("rendered/catchup/hep-ph_2026-09-08_holiday_rebuilt.html"));
    await refresh();
    await downloadPastListing(runtime, "hep-th", "2026-07-28");
    await downloadPastListing(runtime, "hep-th", "2026-09-08");
    await assert.rejects(downloadPastListing(runtime, "hep-th", "2026-07-27"), /another day/);
    const { total } = JSON.parse(
      captureText("arxiv/rendered/catchup/hep-th_2026-07-28_rendered.expected.json"),
    );
    assert.deepEqual(
      [await stored(), await stored("2026-07-28"), await stored("2026-09-08")],
      ["new 76", `catchup ${total}`, "catchup 0"],
    );
  },
);

test("saved pages: a day without papers is stored as such", needsCaptures, async (t) => {
  const { hosts, stored, refresh } = await following(t, "cs.GL", "2026-09-25");
  hosts.answer("/list/", saved("rendered/list-new/cs.GL_2026-09-25_empty_rebuilt.html"));
  await refresh();
  assert.equal(await stored(), "new 0");
});

test("saved pages: yesterday's RSS under today's date is refused", needsCaptures, async (t) => {
  const { hosts, stored, refresh } = await following(t, "hep-th", "2026-08-11");
  hosts.answer("/list/", CAPTCHA);
  hosts.answer("/rss/", saved("rss/hep-th_2026-08-10.xml"));
  await refresh();
  hosts.answer("/rss/", saved("rss/hep-th_2026-08-11_stale.xml"));
  await assert.rejects(refresh(), /captcha/);
  assert.equal(await stored(), "");
});
