import { parseArxivId } from "../../model/arxivId";
import { breathe } from "../../model/breathe";
import { type Day, findPrintedDay } from "../../model/day";
import { Failure } from "../../model/failure";
import type { EntryKind, FeedEntry } from "../../model/listing";
import { collapseSpaces } from "../../model/wording";
import { PARAGRAPH_MARK, scanListingPage, type ScannedRow } from "./scanListingPage";

/** One page of /list/…/new or /catchup. `total` counts the rows of all its pages. */
export type ListingPage = { day: Day; total: number; entries: FeedEntry[] };

const KIND_BY_HEADING: Record<string, EntryKind> = {
  New: "new",
  Cross: "cross",
  Replacement: "replacement",
};
const SECTION_HEADING = /^(New|Cross|Replacement) submissions.*showing (?:first |last )?(\d+) of/;
const DATE_LINE =
  /(?:listings for|submissions for|Catchup results for .{1,200}? on) \w+, (.{10,20})/;

export function unreadableListing(reason: string): Failure {
  return new Failure("unreadable", `arXiv's listing could not be read: ${reason}.`);
}

/** Reads a page, and refuses it unless its rows agree with its own headings. */
export async function parseListingPage(html: string): Promise<ListingPage> {
  const scanned = await scanListingPage(html);
  const frame = collapseSpaces(scanned.frame);
  const day = findPrintedDay(DATE_LINE.exec(frame)?.[1] ?? "");
  if (!day)
    throw unreadableListing(/captcha/i.test(frame) ? "it asked for a captcha" : "it has no date");
  const total = /No updates (today|for)/.test(frame)
    ? "0"
    : /Total of ([1-9]\d*) entr/.exec(frame)?.[1];
  if (!total) throw unreadableListing("it gives no total");

  const entries: FeedEntry[] = [];
  for (const { heading, rows } of scanned.sections) {
    const [, name = "", promised] = SECTION_HEADING.exec(collapseSpaces(heading)) ?? [];
    const kind = KIND_BY_HEADING[name];
    if (!kind) continue;
    if (rows.length !== Number(promised))
      throw unreadableListing(`${rows.length} of ${promised} rows arrived`);
    for (const row of rows) {
      entries.push(entryFromRow(row, kind));
      await breathe();
    }
  }
  return { day, total: Number(total), entries };
}

/** A day is whole when its numbers run from 1 to the printed total. */
export function requireWholeDay({ total, entries }: ListingPage): void {
  if (entries.length !== total)
    throw unreadableListing(`${entries.length} of ${total} rows arrived`);
  if (entries.some(({ index }, place) => index !== place + 1))
    throw unreadableListing("its numbers have gaps");
}

/** The codes in "Name (code); Name (code)". */
export function subjectCodesIn(line: string): string[] {
  return line.match(/[\w.-]+(?=\)(?:;|$))/g) ?? [];
}

function prose(scanned: string = ""): string {
  return scanned.split(PARAGRAPH_MARK).map(collapseSpaces).filter(Boolean).join("\n");
}

function entryFromRow(row: ScannedRow, kind: EntryKind): FeedEntry {
  const linked = (folder: string) =>
    parseArxivId(row.links.find((href) => href.includes(folder))?.split(folder)[1] ?? "");
  const index = Number(/\[(\d+)\]/.exec(row.head ?? "")?.[1]);
  const arxivId = linked("/abs/")?.arxivId;
  const title = prose(row.title);
  if (!index || !arxivId || !title) throw unreadableListing("a row lacks its number, id or title");

  const html = linked("/html/");
  const categories = subjectCodesIn(prose(row.subjects));
  return {
    index,
    kind,
    paper: {
      arxivId,
      version: html?.version ?? null,
      title,
      abstract: prose(row.abstract),
      authors: row.authors.map(collapseSpaces),
      primaryCategory: categories[0] ?? "",
      categories,
      comments: prose(row.comments) || null,
      journalRef: prose(row.journalRef) || null,
      hasHtml: html ? true : null,
    },
  };
}
