import { listIdsBefore, pruneListings, saveListing } from "../db/repositories/listings";
import { oldestCatchupDay } from "../model/announcements";
import type { Day } from "../model/day";
import { isFailure } from "../model/failure";
import type { Listing } from "../model/listing";
import { fetchCatchupListing, fetchNewListing } from "../remote/arxiv/listings";
import { fetchRssListing } from "../remote/arxiv/rss";
import type { RequestOptions } from "../remote/remote";
import type { Runtime } from "../runtime/runtime";

async function usableRssListing(
  { db, remote }: Runtime,
  subject: string,
  options: RequestOptions,
): Promise<Listing | null> {
  const listing = await fetchRssListing(remote, subject, options).catch(() => null);
  if (!listing || listing.entries.length === 0) return null;
  // RSS sometimes serves the previous day's papers under a new date.
  const previousIds = await listIdsBefore(db, subject, listing.day);
  const repeated = listing.entries.filter(
    ({ paper }, place) => paper.arxivId === previousIds[place],
  );
  return repeated.length === listing.entries.length || repeated.some(({ kind }) => kind === "new")
    ? null
    : listing;
}

export async function downloadNewListing(runtime: Runtime, subject: string): Promise<void> {
  const { db, remote, clock } = runtime;
  const options = { urgency: "awaited" } as const;
  try {
    await saveListing(db, await fetchNewListing(remote, subject, options), clock.now());
  } catch (error) {
    const fallback =
      isFailure(error, "unreadable", "status") &&
      (await usableRssListing(runtime, subject, options));
    if (!fallback || !(await saveListing(db, fallback, clock.now()))) throw error;
  }
  await pruneListings(db, oldestCatchupDay(clock.now()));
}

export async function downloadPastListing(
  { db, remote, clock }: Runtime,
  subject: string,
  day: Day,
  signal?: AbortSignal,
): Promise<void> {
  await saveListing(
    db,
    await fetchCatchupListing(remote, subject, day, { urgency: "awaited", signal }),
    clock.now(),
  );
}
