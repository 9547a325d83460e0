import type { Sql } from "../db/database";
import { listAuthors, listTrackings } from "../db/repositories/authors";
import { listPapersSeenAfter, listTotals } from "../db/repositories/snapshots";
import {
  type Author,
  type CitationTotal,
  type InspirePaper,
  type TrackingKind,
  weeklyDelta,
} from "../model/citations";
import { NEW_PAPER_MS } from "./checkAuthor";

export type AuthorReport = {
  author: Author;
  kinds: TrackingKind[];
  /** Newest first. */
  totals: CitationTotal[];
  delta: ReturnType<typeof weeklyDelta>;
  citingPapers: InspirePaper[];
  newPapers: InspirePaper[];
};

export const REPORT_TABLES = ["authors", "tracked_profiles", "citation_snapshots"];

export async function readAuthorReports(sql: Sql): Promise<AuthorReport[]> {
  const [authors, trackings] = await Promise.all([listAuthors(sql), listTrackings(sql)]);
  return Promise.all(
    authors.map(async ({ lastTakenAt, ...author }) => {
      const totals = await listTotals(sql, author.inspireId);
      const delta = weeklyDelta(totals);
      return {
        author,
        kinds: trackings
          .filter(({ inspireId }) => inspireId === author.inspireId)
          .map(({ kind }) => kind),
        totals,
        delta,
        citingPapers: await listPapersSeenAfter(sql, author.inspireId, "citing", delta?.since ?? 0),
        newPapers: await listPapersSeenAfter(
          sql,
          author.inspireId,
          "own",
          (lastTakenAt ?? 0) - NEW_PAPER_MS,
        ),
      };
    }),
  );
}
