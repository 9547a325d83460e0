import type { Day } from "../model/day";
import { isFailure, messageOf } from "../model/failure";
import type { FeedCalendar } from "./feedCalendar";
import type { Attempt } from "./feedRefresh";

/** Why a subject has no stored listing for a day. */
export type ListingGap =
  | { kind: "downloading" | "not-downloaded" | "out-of-reach" }
  | { kind: "not-updated"; newestDay: Day }
  | { kind: "failed"; message: string };

export function listingGap(
  calendar: FeedCalendar,
  subject: string,
  day: Day,
  attempt: Attempt | undefined,
): ListingGap {
  if (attempt?.state === "running") return { kind: "downloading" };
  if (attempt?.state === "failed") {
    return isFailure(attempt.error, "offline")
      ? { kind: "not-downloaded" }
      : { kind: "failed", message: messageOf(attempt.error) };
  }
  if (day < calendar.newestDay)
    return {
      kind:
        day < calendar.oldestCatchup ? "out-of-reach" : attempt ? "downloading" : "not-downloaded",
    };
  const newest = calendar.newestHeads.find((head) => head.subject === subject);
  return newest && newest.day < day
    ? { kind: "not-updated", newestDay: newest.day }
    : { kind: "downloading" };
}
