import type { Day } from "../model/day";
import { type MergedEntry, type MergedListing, mergeListings } from "../model/feedMerge";
import type { EntryKind, Listing } from "../model/listing";
import { factLine } from "../model/wording";
import { entryFilter } from "./entryFilter";

export type FeedView = { subjects: string[]; hiddenKinds: EntryKind[]; query: string };

type Content =
  | { type: "day" | "gap" }
  | { type: "heading"; counts: string; caveats: string }
  | { type: "remark"; text: string }
  | { type: "entry"; entry: MergedEntry; first: boolean; last: boolean };

export type FeedItem = Content & { key: string; day: Day; subject?: string };

const KIND_WORDS: [EntryKind, string][] = [
  ["new", "new"],
  ["cross", "cross"],
  ["replacement", "replaced"],
];
const SOURCE_CAVEATS = {
  new: null,
  catchup: "from catch-up, numbers can drift",
  rss: "from RSS, numbers provisional",
};

function heading({ listing, shownAbove }: MergedListing, hiddenKinds: EntryKind[]): Content {
  const countOfKinds = (...kinds: EntryKind[]): number =>
    listing.entries.filter(({ kind }) => kinds.includes(kind)).length;
  const counted = (count: number, words: string): string | false =>
    count > 0 && `${count} ${words}`;
  return {
    type: "heading",
    counts: factLine(
      listing.subject,
      ...KIND_WORDS.map(([kind, word]) => counted(countOfKinds(kind), word)),
    ),
    caveats: factLine(
      counted(shownAbove, "shown above"),
      counted(countOfKinds(...hiddenKinds), "hidden"),
      listing.entries.length > 0 && SOURCE_CAVEATS[listing.source],
    ),
  };
}

function whyNoRows({ listing, entries }: MergedListing): string {
  if (listing.entries.length === 0) return "No papers on this day";
  return entries.length === 0
    ? "Every paper is hidden or shown above"
    : "Nothing matches the filter";
}

/** One day as list items: for each subject a heading, then its rows or the reason for none. */
export function dayItems(
  day: Day,
  listings: Listing[],
  { subjects, hiddenKinds, query }: FeedView,
): FeedItem[] {
  const ordered = subjects.flatMap(
    (subject) => listings.find((listing) => listing.subject === subject) ?? [],
  );
  const merged = mergeListings(ordered, hiddenKinds);
  const matches = entryFilter(
    query,
    merged.flatMap(({ entries }) => entries),
  );

  return subjects.flatMap((subject) => {
    const item = (name: string | number, content: Content): FeedItem => ({
      ...content,
      key: `${day}:${subject}:${name}`,
      day,
      subject,
    });
    const section = merged.find(({ listing }) => listing.subject === subject);
    if (!section)
      return [
        item("heading", { type: "heading", counts: subject, caveats: "" }),
        item("gap", { type: "gap" }),
      ];

    const rows = section.entries.filter(matches).map((entry, place, all) =>
      item(entry.index, {
        type: "entry",
        entry,
        first: place === 0,
        last: place === all.length - 1,
      }),
    );
    const body =
      rows.length > 0 ? rows : [item("remark", { type: "remark", text: whyNoRows(section) })];
    return [item("heading", heading(section, hiddenKinds)), ...body];
  });
}
