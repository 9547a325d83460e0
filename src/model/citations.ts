import { millisecondsInHour, millisecondsInWeek } from "date-fns/constants";

const SNAPSHOT_INTERVAL_MS = 12 * millisecondsInHour;

export type TrackingKind = "profile" | "watch";

/** `inspireId` is the record id, which unlike the BAI does not change. */
export type Author = {
  inspireId: string;
  name: string;
  bai: string | null;
  institution: string | null;
};

export type CitationTotal = { takenAt: number; totalCitations: number };
export type CitationSnapshot = CitationTotal & {
  paperCitations: { recid: string; count: number }[];
};

/** A paper as INSPIRE knows it. `addedAt` is when its record was made. */
export type InspirePaper = {
  recid: string;
  title: string;
  byline: string;
  arxivId: string | null;
  addedAt: number;
};

export function isSnapshotDue(lastTakenAt: number | null, now: number): boolean {
  return lastTakenAt === null || now - lastTakenAt >= SNAPSHOT_INTERVAL_MS;
}

/** The latest total less the latest that is at least 7 days older. Null when there is none. `totals` is newest first. */
export function weeklyDelta(totals: CitationTotal[]): { change: number; since: number } | null {
  const [latest] = totals;
  const baseline =
    latest && totals.find(({ takenAt }) => latest.takenAt - takenAt >= millisecondsInWeek);
  return baseline
    ? { change: latest.totalCitations - baseline.totalCitations, since: baseline.takenAt }
    : null;
}
