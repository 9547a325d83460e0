import type { Sql } from "../db/database";
import { listNewestHeads, listStoredDays } from "../db/repositories/listings";
import { listReadDays } from "../db/repositories/readDays";
import { listFollowedSubjects } from "../db/repositories/subjects";
import { daysBackFrom, oldestCatchupDay, scheduledDay } from "../model/announcements";
import type { Day } from "../model/day";
import type { ListingHead } from "../model/listing";

/** Which subjects and days the feed has, without their rows. */
export type FeedCalendar = {
  subjects: string[];
  newestHeads: ListingHead[];
  newestDay: Day;
  oldestCatchup: Day;
  storedDays: Day[];
  /** Days announced since the user began following, that they have not opened. */
  unreadDays: Day[];
};

export const CALENDAR_TABLES = ["followed_subjects", "listings", "read_days"];

export async function readFeedCalendar(sql: Sql, now: number): Promise<FeedCalendar> {
  const [followed, newestHeads, storedDays, readDays] = await Promise.all([
    listFollowedSubjects(sql),
    listNewestHeads(sql),
    listStoredDays(sql),
    listReadDays(sql),
  ]);
  const newestDay = storedDays[0] ?? scheduledDay(now);
  const oldestCatchup = oldestCatchupDay(now);
  const firstDay = scheduledDay(Math.min(now, ...followed.map(({ followedAt }) => followedAt)));
  return {
    subjects: followed.map(({ code }) => code),
    newestHeads,
    newestDay,
    oldestCatchup,
    storedDays,
    unreadDays: daysBackFrom(newestDay, [], oldestCatchup, firstDay).filter(
      (day) => !readDays.has(day),
    ),
  };
}
