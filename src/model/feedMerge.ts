import type { EntryKind, FeedEntry, Listing, ListingNumber } from "./listing";

export type MergedEntry = FeedEntry & { subject: string; alsoListed: ListingNumber[] };

export type MergedListing = {
  listing: Listing;
  entries: MergedEntry[];
  /** How many of its papers an earlier subject already shows. */
  shownAbove: number;
};

/** One day's listings, in the user's order, with each paper under the first subject that does not hide it. */
export function mergeListings(listings: Listing[], hiddenKinds: EntryKind[]): MergedListing[] {
  const numbers = new Map<string, ListingNumber[]>();
  for (const { subject, entries } of listings) {
    for (const { index, paper } of entries)
      numbers.set(paper.arxivId, [...(numbers.get(paper.arxivId) ?? []), { subject, index }]);
  }

  const shown = new Set<string>();
  return listings.map((listing) => {
    const { subject } = listing;
    const wanted = listing.entries.filter(({ kind }) => !hiddenKinds.includes(kind));
    const entries = wanted
      .filter(({ paper }) => !shown.has(paper.arxivId))
      .map((entry) => ({
        ...entry,
        subject,
        alsoListed:
          numbers.get(entry.paper.arxivId)?.filter((other) => other.subject !== subject) ?? [],
      }));
    for (const { paper } of entries) shown.add(paper.arxivId);
    return { listing, entries, shownAbove: wanted.length - entries.length };
  });
}
