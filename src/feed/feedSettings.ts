import type { Day } from "../model/day";
import type { EntryKind } from "../model/listing";
import type { Setting } from "../storage/setting";

/** Whether the user has been through the Subjects picker once. */
export const ONBOARDED: Setting<boolean> = { key: "onboarded", initial: false };

export const HIDDEN_KINDS: Setting<EntryKind[]> = { key: "feed-hidden-kinds", initial: [] };

/** Where the user stopped reading, when, and which day was then the newest. */
export type Bookmark = { day: Day; itemKey: string; newestDay: Day; at: number };
export const BOOKMARK: Setting<Bookmark | null> = { key: "feed-bookmark", initial: null };
