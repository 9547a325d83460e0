import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  daysBackFrom,
  isRefreshDue,
  oldestCatchupDay,
  scheduledDay,
} from "../../src/model/announcements";
import { mergeListings } from "../../src/model/feedMerge";
import { searchArchives, SUBJECTS } from "../../src/model/subjects";
import { parseListingPage } from "../../src/remote/arxiv/listingPage";
import { captureText, needsCaptures } from "../support/captures";
import { entriesOf } from "../support/papers";
import { holds } from "../support/property";

const numbers = (merged) => merged.map(({ entries }) => entries.map(({ index }) => index));

test("hiding cross-lists leaves the other numbers as printed", () => {
  const entries = entriesOf("new a", "new b", "cross c", "replacement d");
  assert.deepEqual(numbers(mergeListings([{ subject: "hep-th", entries }], ["cross"])), [
    [1, 2, 4],
  ]);
});

test("a paper shows under the first subject that does not hide it", () => {
  const listings = [
    { subject: "hep-th", entries: entriesOf("new a", "new b", "cross shared") },
    { subject: "gr-qc", entries: entriesOf("new c", "new shared", "new d") },
  ];
  const all = mergeListings(listings, []);
  assert.deepEqual(numbers(all), [
    [1, 2, 3],
    [1, 3],
  ]);
  assert.deepEqual(all[0].entries[2].alsoListed, [{ subject: "gr-qc", index: 2 }]);
  assert.equal(all[1].shownAbove, 1);
  assert.deepEqual(numbers(mergeListings(listings, ["cross"])), [
    [1, 2],
    [1, 2, 3],
  ]);
});

test("any merge shows each wanted paper once, with its printed number", () => {
  const kind = fc.constantFrom("new", "cross", "replacement");
  const rows = fc.uniqueArray(fc.tuple(kind, fc.nat(12)), { selector: ([, id]) => id });
  return holds(
    fc.property(fc.array(rows, { maxLength: 4 }), fc.uniqueArray(kind), (subjects, hidden) => {
      const listings = subjects.map((list, place) => ({
        subject: `s${place}`,
        entries: entriesOf(...list.map((row) => row.join(" "))),
      }));
      const merged = mergeListings(listings, hidden);
      const idsIn = (lists) =>
        lists.flatMap(({ entries }) =>
          entries.filter((entry) => !hidden.includes(entry.kind)).map(({ paper }) => paper.arxivId),
        );
      assert.deepEqual(idsIn(merged), [...new Set(idsIn(listings))]);
      for (const { listing, entries } of merged)
        for (const { index, paper } of entries)
          assert.equal(listing.entries[index - 1].paper, paper);
    }),
  );
});

test(
  "9 August 2024 shows 110 papers from 143 listed, and gr-qc begins 1, 4, 5, 7",
  needsCaptures,
  async () => {
    const listings = await Promise.all(
      ["hep-th", "gr-qc", "hep-ph"].map(async (subject) => ({
        subject,
        ...(await parseListingPage(captureText(`arxiv/list-new/${subject}_2024-08-09.html`))),
      })),
    );
    const shown = numbers(mergeListings(listings, []));
    assert.deepEqual(
      [numbers(listings).flat().length, shown.flat().length, shown[1].slice(0, 4)],
      [143, 110, [1, 4, 5, 7]],
    );
  },
);

test("a listing is due from 20:00 in New York, Sunday to Thursday", () => {
  for (const [instant, day] of [
    ["2027-01-08T00:59Z", "2027-01-07"],
    ["2027-01-08T01:00Z", "2027-01-08"],
    ["2027-01-10T12:00Z", "2027-01-08"],
    ["2027-01-11T01:00Z", "2027-01-11"],
    ["2026-07-28T23:59Z", "2026-07-28"],
    ["2026-07-29T00:00Z", "2026-07-29"],
  ]) {
    assert.equal(scheduledDay(Date.parse(instant)), day, instant);
  }
});

test("a whole listing is not fetched again until the next is due, but an empty or late one is", () => {
  const now = Date.parse("2027-01-07T12:00Z");
  const head = { day: "2027-01-07", source: "new", count: 5, fetchedAt: now - 3_600_000 };
  const changes = [
    {},
    { count: 0 },
    { source: "rss" },
    { day: "2027-01-06" },
    { day: "2027-01-06", fetchedAt: now - 60_000 },
  ];
  assert.deepEqual(
    changes.map((change) => isRefreshDue({ ...head, ...change }, now)),
    [false, true, true, true, false],
  );
});

test("the days on offer are the weekdays of 90 days, then older stored ones", () => {
  const days = daysBackFrom(
    "2027-01-07",
    ["2026-07-29"],
    oldestCatchupDay(Date.parse("2027-01-07T12:00Z")),
  );
  assert.deepEqual(
    [days.length, days[4], ...days.slice(-2)],
    [66, "2027-01-01", "2026-10-09", "2026-07-29"],
  );
});

test("all 149 subjects are offered, and found by code or name", () => {
  const codes = (query) =>
    searchArchives(query).flatMap(({ subjects }) => subjects.map(({ code }) => code));
  assert.equal(SUBJECTS.length, 149);
  assert.deepEqual(codes(" HEP-TH "), ["hep-th"]);
  assert.deepEqual(codes("strongly correlated"), ["cond-mat.str-el"]);
});
