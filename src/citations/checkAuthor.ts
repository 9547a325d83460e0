import { millisecondsInDay } from "date-fns/constants";

import { findLatestSnapshot, saveSnapshot } from "../db/repositories/snapshots";
import type { Author } from "../model/citations";
import { utcDay } from "../model/day";
import { Failure } from "../model/failure";
import { fetchAuthorPapers, fetchCitingPapers } from "../remote/inspire/literature";
import type { Runtime } from "../runtime/runtime";

export const AWAITED = { urgency: "awaited" } as const;

/** A record can gain its references some days after it is made, so each search reaches back before the last. */
const OVERLAP_MS = 7 * millisecondsInDay;
/** An older record that joins an author's list was reassigned to them, and is not new. */
export const NEW_PAPER_MS = 30 * millisecondsInDay;

/** Takes one author's snapshot, with their new and newly citing papers. All of it is stored, or none. */
export async function checkAuthor({ db, remote, clock }: Runtime, author: Author): Promise<void> {
  const previous = await findLatestSnapshot(db, author.inspireId);
  const papers = await fetchAuthorPapers(remote, author, AWAITED);
  // INSPIRE's profile page counts the citeable papers, self-citations included.
  const totalCitations = papers.reduce(
    (sum, { citeable, citations }) => sum + (citeable ? citations : 0),
    0,
  );
  if (totalCitations === 0 && previous?.totalCitations)
    throw new Failure("unreadable", "INSPIRE sent no citations, so the last numbers are kept.");

  const before = new Map(previous?.paperCitations.map(({ recid, count }) => [recid, count]));
  const lastChecked = previous?.takenAt ?? clock.now();
  const risen = papers
    .filter(({ recid, citations }) => citations > (before.get(recid) ?? 0))
    .map(({ recid }) => recid);
  // With no BAI and nothing to compare with, every paper would need asking about.
  const searches = risen.length > 0 && (previous !== null || author.bai !== null);
  const citing = searches
    ? await fetchCitingPapers(remote, author, risen, utcDay(lastChecked - OVERLAP_MS), AWAITED)
    : [];
  const own = papers.filter(
    ({ recid, addedAt }) => !before.has(recid) && addedAt > lastChecked - NEW_PAPER_MS,
  );

  await saveSnapshot(
    db,
    author.inspireId,
    {
      takenAt: clock.now(),
      totalCitations,
      paperCitations: papers.map(({ recid, citations }) => ({ recid, count: citations })),
    },
    [
      ...citing.map((paper) => ({ ...paper, role: "citing" as const })),
      ...own.map((paper) => ({ ...paper, role: "own" as const })),
    ],
  );
}
