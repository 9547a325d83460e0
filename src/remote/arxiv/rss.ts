import { parseArxivId } from "../../model/arxivId";
import { findPrintedDay } from "../../model/day";
import type { EntryKind, FeedEntry, Listing } from "../../model/listing";
import { canonicalSubjects } from "../../model/subjects";
import { collapseSpaces } from "../../model/wording";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { firstText, readXmlRecords, type XmlRecord } from "../xmlRecords";
import { unreadableListing } from "./listingPage";
import { unwrapParagraphs } from "./paragraphs";

const KINDS = new Map<string, EntryKind>([
  ["new", "new"],
  ["cross", "cross"],
  ["replace", "replacement"],
  ["replace-cross", "replacement"],
]);

/** RSS joins the authors with commas, which their bracketed affiliations hold too. */
function splitAuthors(creators: string): string[] {
  let depth = 0;
  const names = creators.replace(/[()]|[^()]+/g, (part) => {
    if (part === "(") depth++;
    if (part === ")") depth = Math.max(0, depth - 1);
    return depth > 0 || part === ")" ? "" : part;
  });
  return names.split(",").map(collapseSpaces).filter(Boolean);
}

function entryFromItem(item: XmlRecord, place: number): FeedEntry {
  const text = (tag: string): string => collapseSpaces(firstText(item, tag));
  const paper = parseArxivId(text("guid").replace("oai:arXiv.org:", ""));
  const kind = KINDS.get(text("arxiv:announce_type"));
  if (!paper || !kind || !text("title"))
    throw unreadableListing("an RSS item lacks its id, kind or title");
  const categories = canonicalSubjects(item.get("category") ?? []);
  return {
    index: place + 1,
    kind,
    paper: {
      ...paper,
      title: text("title"),
      abstract: unwrapParagraphs(firstText(item, "description").replace(/^[^]*?Abstract: /, "")),
      authors: splitAuthors(text("dc:creator")),
      primaryCategory: categories[0] ?? "",
      categories,
      comments: null,
      journalRef: text("arxiv:journal_reference") || null,
      hasHtml: null,
    },
  };
}

/** One subject's feed, numbered by position, which is the order of its listing. */
export async function parseRssListing(subject: string, xml: string): Promise<Listing> {
  const feed = await readXmlRecords(xml, "rss", "item");
  const day = feed && findPrintedDay(firstText(feed.head, "pubDate"));
  if (!feed || !day) throw unreadableListing("its RSS feed is incomplete");
  return { subject, day, source: "rss", entries: feed.records.map(entryFromItem) };
}

export async function fetchRssListing(
  remote: Remote,
  subject: string,
  options: RequestOptions,
): Promise<Listing> {
  return parseRssListing(
    subject,
    bodyOf(await remote.text(`https://rss.arxiv.org/rss/${subject}`, options)),
  );
}
