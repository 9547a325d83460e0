import { format, parseISO } from "date-fns";

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type Day = string;

export function toDay(date: Date | number): Day {
  return format(date, "yyyy-MM-dd");
}

export function formatDay(day: Day, pattern: string = "d MMM yyyy"): string {
  return format(parseISO(day), pattern);
}

/** An instant in the device's time zone. */
export function formatInstant(instant: number): string {
  return format(instant, "d MMM yyyy, HH:mm");
}
