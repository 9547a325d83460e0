import { millisecondsInDay } from "date-fns/constants";

import {
  findCompletedAt,
  findPaper,
  markWithdrawn,
  saveCompletePapers,
} from "../db/repositories/papers";
import { type PaperRef, versionedId } from "../model/arxivId";
import { Failure, isFailure } from "../model/failure";
import type { Paper } from "../model/paper";
import { fetchAbstractPage } from "../remote/arxiv/abstractPage";
import { fetchApiPaper } from "../remote/arxiv/api";
import type { Remote, RequestOptions } from "../remote/remote";
import type { Runtime } from "../runtime/runtime";

/** One version's details from the API, or from its abstract page when the API refuses or lacks it. */
export async function fetchPaper(
  remote: Remote,
  wanted: PaperRef,
  options: RequestOptions,
): Promise<Paper> {
  const fromApi = await fetchApiPaper(remote, wanted, options).catch((error) => {
    if (isFailure(error, "cancelled", "offline", "forbidden")) throw error;
    return null;
  });
  const paper = fromApi ?? (await fetchAbstractPage(remote, wanted, options));
  if (paper?.arxivId !== wanted.arxivId)
    throw new Failure("unknown-paper", `arXiv has no paper ${versionedId(wanted)}.`);
  return paper;
}

/** Brings the stored paper up to its latest version, at most once a day, and settles whether it is withdrawn. */
export async function completePaper(
  { db, remote, clock }: Runtime,
  arxivId: string,
  options: RequestOptions,
): Promise<void> {
  const latest = { arxivId, version: null };
  const completedAt = (await findCompletedAt(db, arxivId)) ?? -Infinity;
  if (Math.abs(clock.now() - completedAt) > millisecondsInDay) {
    await saveCompletePapers(db, [await fetchPaper(remote, latest, options)], clock.now());
  }

  // Only the abstract page tells of a withdrawal, which is always a later version without HTML.
  const paper = await findPaper(db, arxivId);
  if (!paper || paper.version === 1 || paper.hasHtml || paper.withdrawn) return;
  const page = await fetchAbstractPage(remote, latest, { ...options, urgency: "awaited" }).catch(
    () => null,
  );
  if (page?.withdrawn) await markWithdrawn(db, page);
}
