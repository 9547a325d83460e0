import type { Day } from "./day";
import type { ListedPaper } from "./paper";

export type EntryKind = "new" | "cross" | "replacement";

/** One row of a listing. `index` is the number that arXiv printed, and is never recounted. */
export type FeedEntry = { index: number; kind: EntryKind; paper: ListedPaper };

type ListingSource = "new" | "catchup" | "rss";

/** One subject's list on one day. */
export type Listing = { subject: string; day: Day; source: ListingSource; entries: FeedEntry[] };

/** What is known of a stored listing without reading its rows. */
export type ListingHead = Omit<Listing, "entries"> & { count: number; fetchedAt: number };

/** Where a paper was announced: "gr-qc 4". */
export type ListingNumber = { subject: string; index: number };

export function formatListingNumber({ subject, index }: ListingNumber): string {
  return `${subject} ${index}`;
}
