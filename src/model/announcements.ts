import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { type Day, shiftDay, utcDay } from "./day";
import type { ListingHead } from "./listing";

export const CATCHUP_DAYS = 90;
const RECHECK_MS = 10 * millisecondsInMinute;

let newYorkDates: Intl.DateTimeFormat | undefined;

function weekdayOnOrBefore(day: Day): Day {
  return isWeekend(parseISO(day)) ? weekdayOnOrBefore(shiftDay(day, -1)) : day;
}

/** The date of the newest listing that the schedule promises. Holidays are not predicted. */
export function scheduledDay(now: number): Day {
  newYorkDates ??= new Intl.DateTimeFormat("en-US", {
    timeZone: "America/New_York",
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  // Announcements start at 20:00 in New York and carry the next day's date.
  const [month, day, year] = newYorkDates.format(now + 4 * millisecondsInHour).split("/");
  return weekdayOnOrBefore(`${year}-${month}-${day}`);
}

/** arXiv has served a wrongly empty /new, and RSS only stands in, so both are asked for again. */
export function isProvisional({ source, count }: ListingHead): boolean {
  return source === "rss" || (source === "new" && count === 0);
}

export function isRefreshDue(newest: ListingHead | undefined, now: number): boolean {
  if (!newest) return true;
  const wanting = newest.day < scheduledDay(now) || isProvisional(newest);
  return wanting && Math.abs(now - newest.fetchedAt) >= RECHECK_MS;
}

export function oldestCatchupDay(now: number): Day {
  return shiftDay(utcDay(now), -CATCHUP_DAYS);
}

/** The next older day worth showing: a weekday that /catchup reaches, or a stored day. `stored` is newest first. */
export function dayBefore(day: Day, stored: Day[], oldestCatchup: Day): Day | null {
  const weekday = weekdayOnOrBefore(shiftDay(day, -1));
  return weekday >= oldestCatchup ? weekday : (stored.find((other) => other < day) ?? null);
}

/** The days on offer, newest first, as far back as `since`. */
export function daysBackFrom(
  newest: Day,
  stored: Day[],
  oldestCatchup: Day,
  since: Day = "",
): Day[] {
  const days: Day[] = [];
  for (
    let day: Day | null = newest;
    day && day >= since;
    day = dayBefore(day, stored, oldestCatchup)
  )
    days.push(day);
  return days;
}
