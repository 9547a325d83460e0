import type { Sql } from "../db/database";
import { findInspireBibtex, saveInspireBibtex } from "../db/repositories/inspireBibtex";
import type { Paper } from "../model/paper";
import { fetchInspireBibtex } from "../remote/inspire/literature";
import type { Runtime } from "../runtime/runtime";
import { bibtexOf } from "./citing";

/** Looks for INSPIRE's entry ahead of time, so that copying never waits for it. */
export async function learnInspireBibtex(
  { db, remote }: Runtime,
  arxivId: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const entry = await fetchInspireBibtex(remote, arxivId, { urgency: "awaited", signal });
  if (entry) await saveInspireBibtex(db, arxivId, entry);
  return entry !== null;
}

function sourcesOf(fromInspire: number, total: number): string {
  if (fromInspire === 0) return "built from arXiv’s details";
  return fromInspire === total ? "from INSPIRE" : `${fromInspire} of ${total} from INSPIRE`;
}

/** INSPIRE's entry for each paper where it is known, and ours for the rest. */
export async function bibliographyOf(
  sql: Sql,
  papers: Paper[],
): Promise<{ bibtex: string; confirmation: string }> {
  const known = await findInspireBibtex(
    sql,
    papers.map(({ arxivId }) => arxivId),
  );
  const keys = new Set<string>();
  // Parts I and II of a paper can share a key, so a repeated one gains its id.
  const withOwnKey = (paper: Paper): string =>
    bibtexOf(paper).replace(/[^,]+/, (key) =>
      keys.has(key) ? `${key}:${paper.arxivId}` : (keys.add(key), key),
    );
  return {
    bibtex: papers.map((paper) => known.get(paper.arxivId) ?? withOwnKey(paper)).join("\n\n"),
    confirmation: `BibTeX copied, ${sourcesOf(known.size, papers.length)}`,
  };
}
