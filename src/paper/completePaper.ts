import { millisecondsInDay } from "date-fns/constants";

import { listLatestNumbers } from "../db/repositories/listings";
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

  // A later version without HTML may be a withdrawal, or newer than the API knows. Only the abstract page tells.
  const paper = await findPaper(db, arxivId);
  const replaced =
    paper?.version !== 1 ||
    (await listLatestNumbers(db, arxivId)).some(({ kind }) => kind === "replacement");
  if (!paper || !replaced || paper.hasHtml || paper.withdrawn) return;
  const page = await fetchAbstractPage(remote, latest, { ...options, urgency: "awaited" }).catch(
    () => null,
  );
  if (page && (page.version ?? 0) > (paper.version ?? 0))
    await saveCompletePapers(db, [page], clock.now());
  else if (page?.withdrawn) await markWithdrawn(db, page);
}
