import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type Day = string;

const toDay = (date: Date): Day => format(date, "yyyy-MM-dd");

export function utcDay(instant: number): Day {
  return new Date(instant).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days));
}

/** The first date in the text that is written as "9 August 2024" or "09 Aug 2024". */
export function findPrintedDay(text: string): Day | null {
  const [, dayAndMonth, year] = /\b(\d{1,2} [A-Z][a-z]{2})[a-z]* (\d{4})\b/.exec(text) ?? [];
  const date = parse(`${dayAndMonth} ${year}`, "d MMM yyyy", 0);
  return isValid(date) ? toDay(date) : null;
}

export function formatDay(day: Day, pattern: string = "d MMM yyyy"): string {
  return format(parseISO(day), pattern);
}

/** An instant in the device's time zone. */
export function formatInstant(instant: number, pattern: string = "d MMM yyyy, HH:mm"): string {
  return format(instant, pattern);
}
