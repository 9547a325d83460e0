import type { Day } from "./day";
import type { ListedPaper } from "./paper";

export type EntryKind = "new" | "cross" | "replacement";

/** One row of a listing. `index` is the number that arXiv printed, and is never recounted. */
export type FeedEntry = { index: number; kind: EntryKind; paper: ListedPaper };

export type ListingSource = "new" | "catchup" | "rss";

/** One subject's list on one day. */
export type Listing = { subject: string; day: Day; source: ListingSource; entries: FeedEntry[] };
