import { millisecondsInMinute } from "date-fns/constants";

import type { Day } from "../model/day";
import type { FeedCalendar } from "./feedCalendar";
import type { Bookmark } from "./feedSettings";

const STILL_READING_MS = 10 * millisecondsInMinute;

/** The day that the list starts with, and the item to scroll to. */
export type Place = { day: Day; itemKey?: string };

/** Where the user stopped, unless they were up to date then, have been away, and a new day has come since. */
export function openingPlace(
  bookmark: Bookmark | null,
  { newestDay, unreadDays, storedDays }: FeedCalendar,
  now: number,
): Place {
  if (!bookmark || !storedDays.includes(bookmark.day)) return { day: newestDay };
  const catchingUp =
    bookmark.day < bookmark.newestDay && unreadDays.some((day) => day < bookmark.newestDay);
  const stays =
    newestDay <= bookmark.newestDay || catchingUp || now - bookmark.at < STILL_READING_MS;
  return stays ? bookmark : { day: newestDay };
}
