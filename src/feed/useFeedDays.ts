import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { listDayListings } from "../db/repositories/listings";
import { useOnline } from "../hooks/useOnline";
import { useRuntime } from "../hooks/useRuntime";
import { isProvisional } from "../model/announcements";
import type { Day } from "../model/day";
import type { Listing, ListingHead } from "../model/listing";
import { downloadPastListing } from "./downloadListings";
import type { FeedCalendar } from "./feedCalendar";
import { type Attempt, feedRefresh } from "./feedRefresh";
import { type ListingGap, listingGap } from "./listingGap";

type StoredDay = { day: Day; listings: (Listing & ListingHead)[] };

type FeedDays = {
  stored: StoredDay[];
  gapOf(subject: string, day: Day): ListingGap;
  retry(subject: string, day: Day): void;
};

const readDays = (results: UseQueryResult<StoredDay>[]): StoredDay[] =>
  results.flatMap(({ data }) => data ?? []);

function attemptOf(download: UseQueryResult | undefined): Attempt | undefined {
  if (download?.isFetching) return { state: "running" };
  if (download?.isError) return { state: "failed", error: download.error };
  return download?.isSuccess ? { state: "done" } : undefined;
}

/** Reads the days on show from the cache, and catches up on what the past ones lack while they stay on show. */
export function useFeedDays(calendar: FeedCalendar, days: Day[]): FeedDays {
  const runtime = useRuntime();
  const online = useOnline();
  const { attempts, refresh } = feedRefresh(runtime);
  const refreshes = useStore(attempts);

  const stored = useQueries({
    queries: days.map((day) => ({
      queryKey: ["feed-day", day],
      queryFn: async () => ({ day, listings: await listDayListings(runtime.db, day) }),
      meta: { tables: ["listings", "followed_subjects"] },
      throwOnError: true,
    })),
    combine: readDays,
  });

  const lacking = stored
    .filter(({ day }) => day < calendar.newestDay && day >= calendar.oldestCatchup)
    .flatMap(({ day, listings }) =>
      calendar.subjects
        .filter(
          (subject) =>
            !listings.some((listing) => listing.subject === subject && !isProvisional(listing)),
        )
        .map((subject) => ({ subject, day })),
    );
  const downloads = useQueries({
    queries: lacking.map(({ subject, day }) => ({
      queryKey: ["catchup", subject, day],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        downloadPastListing(runtime, subject, day, signal).then(() => true),
      enabled: online,
    })),
  });
  const downloadOf = (subject: string, day: Day): UseQueryResult | undefined =>
    downloads[lacking.findIndex((wanted) => wanted.subject === subject && wanted.day === day)];

  return {
    stored,
    gapOf: (subject, day) =>
      listingGap(
        calendar,
        subject,
        day,
        day < calendar.newestDay ? attemptOf(downloadOf(subject, day)) : refreshes[subject],
      ),
    retry: (subject, day) => void (downloadOf(subject, day)?.refetch() ?? refresh([subject])),
  };
}
