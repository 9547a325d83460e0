import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { sampleEntries } from "../../dev/samples/listings";
import { newListingMarkup } from "../../dev/server/arxiv/listingMarkup";
import { rssMarkup } from "../../dev/server/arxiv/rssMarkup";
import { parseListingPage, requireWholeDay } from "../../src/remote/arxiv/listingPage";
import { parseRssListing } from "../../src/remote/arxiv/rss";
import { capturesIn, captureText, needsCaptures } from "../support/captures";
import { listedPaper } from "../support/papers";
import { holds, mutationsOf, resultOrRefusal } from "../support/property";
import { TODAY } from "../support/services";

const SAMPLE = sampleEntries("hep-th", TODAY).slice(0, 5);
const pageWith = (fields) =>
  newListingMarkup("hep-th", TODAY, [
    { index: 1, kind: "new", paper: listedPaper("2701.00001", fields) },
  ]);
const numbering = (entries) =>
  entries.map(({ index, kind, paper }) => [index, kind, paper.arxivId]);

async function parseWholeDay(html) {
  const page = await parseListingPage(html);
  requireWholeDay(page);
  return page;
}

test("any text in a row comes back as it was written", () => {
  const text = fc.stringMatching(/^[!-~éα]+( [!-~]+){0,4}$/);
  return holds(
    fc.asyncProperty(
      fc.record({ title: text, abstract: text, comments: text, authors: fc.array(text) }),
      async (fields) => {
        const { entries } = await parseWholeDay(pageWith(fields));
        assert.deepEqual(entries[0].paper, listedPaper("2701.00001", fields));
      },
    ),
  );
});

test("a hidden address is put back, and paragraphs are kept", async () => {
  const html = pageWith({ abstract: "Code at LINK.\nSecond." }).replace(
    "LINK",
    '<a href="https://example.org/a">this https URL</a>',
  );
  assert.equal(
    (await parseWholeDay(html)).entries[0].paper.abstract,
    "Code at https://example.org/a.\nSecond.",
  );
});

test("a page cut anywhere before its last row ends is refused", () => {
  const html = newListingMarkup("hep-th", TODAY, SAMPLE);
  return holds(
    fc.asyncProperty(fc.nat(html.lastIndexOf("</dd>")), (end) =>
      assert.rejects(parseWholeDay(html.slice(0, end)), { kind: "unreadable" }),
    ),
    200,
  );
});

test("a damaged page gives all its rows or a named refusal", () =>
  holds(
    fc.asyncProperty(mutationsOf(newListingMarkup("hep-th", TODAY, SAMPLE)), async (html) => {
      const page = await resultOrRefusal(() => parseWholeDay(html));
      return page === null || page.entries.length === SAMPLE.length;
    }),
    300,
  ));

test("a damaged RSS feed gives titled rows or a named refusal", () =>
  holds(
    fc.asyncProperty(mutationsOf(rssMarkup(TODAY, SAMPLE)), async (xml) => {
      const listing = await resultOrRefusal(() => parseRssListing("hep-th", xml));
      return listing === null || listing.entries.every(({ paper }) => paper.title !== "");
    }),
    200,
  ));

test(
  "every saved listing page parses to its expected rows, and the trimmed one is refused",
  needsCaptures,
  async () => {
    const pages = ["list-new", "rendered/list-new", "rendered/catchup"]
      .flatMap((folder) => capturesIn(`arxiv/${folder}`))
      .filter((name) => name.endsWith(".html"));
    assert.ok(pages.length > 20);
    for (const name of pages) {
      const read = (name.includes("_skip") ? parseListingPage : parseWholeDay)(captureText(name));
      if (name.includes("trimmed")) {
        await assert.rejects(read, { kind: "unreadable" });
        continue;
      }
      const { day, total, entries } = await read;
      const expected = JSON.parse(captureText(name.replace(".html", ".expected.json")));
      const rows = entries.map(
        ({ index, kind, paper: { arxivId, title, authors, primaryCategory, categories } }) => ({
          index,
          arxivId,
          kind,
          title,
          authors,
          primaryCategory,
          categories,
        }),
      );
      assert.deepEqual([day, total, rows], [expected.date, expected.total, expected.entries]);
    }
  },
);

test("real author lines give their linked names", needsCaptures, async () => {
  for (const line of captureText("arxiv/authors.jsonl").trim().split("\n")) {
    const { html, authors } = JSON.parse(line);
    const page = await parseWholeDay(
      pageWith({ authors: [] }).replace("'list-authors'>", (tag) => tag + html),
    );
    assert.deepEqual(page.entries[0].paper.authors, authors);
  }
});

test("real RSS gives the numbers of the same day's page", needsCaptures, async () => {
  for (const name of ["hep-th_2026-07-29", "gr-qc_2024-08-09"]) {
    const [rss, page] = await Promise.all([
      parseRssListing("", captureText(`arxiv/rss/${name}.xml`)),
      parseWholeDay(captureText(`arxiv/list-new/${name}.html`)),
    ]);
    assert.deepEqual([rss.day, numbering(rss.entries)], [page.day, numbering(page.entries)]);
  }
  await assert.rejects(
    parseRssListing("", captureText("arxiv/rss/cs.AI_2025-08-20_atom_truncated.xml")),
    { kind: "unreadable" },
  );
});
