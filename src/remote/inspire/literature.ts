import { z } from "zod";

import { parseArxivId } from "../../model/arxivId";
import type { Author, InspirePaper } from "../../model/citations";
import type { Day } from "../../model/day";
import { Failure } from "../../model/failure";
import { chunksOf } from "../../model/lists";
import { foldAuthors } from "../../model/wording";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { BAI } from "./authorQuery";
import { INSPIRE_API, parseReply, searchReplyOf, searchUrl } from "./envelope";

const PAGE_SIZE = 1000;
/** INSPIRE pages no further than this. */
const RESULT_LIMIT = 10_000;
const RECIDS_A_QUERY = 50;
// Never `authors`: one collaboration's list is most of a megabyte.
const ROW_FIELDS =
  "titles.title,arxiv_eprints.value,first_author.full_name,author_count,collaborations.value";

type CountedPaper = InspirePaper & { citations: number; citeable: boolean };

const paperHit = z
  .object({
    created: z.string().default(""),
    metadata: z.object({
      control_number: z.number(),
      titles: z.array(z.object({ title: z.string() })).default([]),
      arxiv_eprints: z.array(z.object({ value: z.string() })).default([]),
      first_author: z.object({ full_name: z.string() }).optional(),
      author_count: z.number().default(1),
      collaborations: z.array(z.object({ value: z.string() })).default([]),
      citation_count: z.number().default(0),
      citeable: z.boolean().default(false),
    }),
  })
  .transform(
    ({
      created,
      metadata: {
        first_author,
        collaborations: [collaboration],
        ...paper
      },
    }): CountedPaper => ({
      recid: String(paper.control_number),
      title: paper.titles[0]?.title ?? "Untitled",
      byline: collaboration
        ? `${collaboration.value} Collaboration`
        : foldAuthors([first_author?.full_name ?? ""], 1, paper.author_count),
      arxivId: parseArxivId(paper.arxiv_eprints[0]?.value ?? "")?.arxivId ?? null,
      addedAt: Date.parse(`${created.slice(0, 19)}Z`) || 0,
      citations: paper.citation_count,
      citeable: paper.citeable,
    }),
  );
const papersReply = searchReplyOf(paperHit);

/** Every hit of a search, or a Failure: a part of them would look like a fall in citations. */
async function fetchAllHits(
  remote: Remote,
  q: string,
  fields: string,
  options: RequestOptions,
): Promise<CountedPaper[]> {
  const papers = new Map<string, CountedPaper>();
  for (let page = 1; ; page++) {
    const reply = await remote.text(
      searchUrl("literature", { q, sort: "mostrecent", size: PAGE_SIZE, page, fields }),
      options,
    );
    const {
      hits: { total, hits },
      links,
    } = parseReply(papersReply, bodyOf(reply));
    if (total > RESULT_LIMIT)
      throw new Failure(
        "too-large",
        "INSPIRE lists over 10,000 papers here, which is more than it will send.",
      );
    for (const paper of hits) papers.set(paper.recid, paper);
    if (links?.next && page * PAGE_SIZE < total) continue;
    if (papers.size < total)
      throw new Failure("unreadable", `INSPIRE sent only ${papers.size} of ${total} papers.`);
    return [...papers.values()];
  }
}

export function fetchAuthorPapers(
  remote: Remote,
  { inspireId }: Author,
  options: RequestOptions,
): Promise<CountedPaper[]> {
  return fetchAllHits(
    remote,
    `authors.recid:${inspireId}`,
    `citation_count,citeable,${ROW_FIELDS}`,
    options,
  );
}

/** Papers added since that day that cite the author. Without a BAI, those that cite the given papers. */
export async function fetchCitingPapers(
  remote: Remote,
  { bai }: Author,
  citedRecids: string[],
  since: Day,
  options: RequestOptions,
): Promise<InspirePaper[]> {
  // INSPIRE drops a `refersto` that it cannot read, and would then answer with every new paper.
  const targets =
    bai && BAI.test(bai)
      ? [`refersto a ${bai}`]
      : chunksOf(citedRecids, RECIDS_A_QUERY).map(
          (recids) => `(${recids.map((recid) => `refersto:recid:${recid}`).join(" or ")})`,
        );
  const papers: InspirePaper[] = [];
  for (const target of targets)
    papers.push(
      ...(await fetchAllHits(remote, `${target} and da >= ${since}`, ROW_FIELDS, options)),
    );
  return papers.filter(({ addedAt }) => addedAt >= Date.parse(since));
}

/** Null when INSPIRE does not have the paper. */
export async function fetchInspireBibtex(
  remote: Remote,
  arxivId: string,
  options: RequestOptions,
): Promise<string | null> {
  const { status, body } = await remote.text(
    `${INSPIRE_API}/arxiv/${arxivId}?format=bibtex`,
    options,
  );
  const entry = body.trim();
  return status === 200 && /^@\w+\{[^]+\}$/.test(entry) && entry.includes(arxivId) ? entry : null;
}
