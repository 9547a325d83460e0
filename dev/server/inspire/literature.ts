import { millisecondsInDay } from "date-fns/constants";

import { type Day, utcDay } from "../../../src/model/day";
import { papersBy, papersCiting, SAMPLE_AUTHORS, type SampleRecord } from "../../samples/authors";
import { lookUpPaper } from "../arxiv/paperPages";
import { type Hosts, textReply } from "../hostReply";
import { missingRecord, searchReply } from "./envelope";

const familyFirst = (name: string = ""): string => name.replace(/(.*) (\S+)$/, "$2, $1");

function search(q: string, today: Day): SampleRecord[] {
  const [, bai, since = today] = /^refersto a (\S+) and da >= ([\d-]+)$/.exec(q) ?? [];
  const author = SAMPLE_AUTHORS.find(
    (candidate) => candidate.bai === bai || q === `authors.recid:${candidate.recid}`,
  );
  if (!author) return [];
  return bai ? papersCiting(author, since, today) : papersBy(author, today);
}

export function literatureReply(url: URL, records: SampleRecord[]): Response {
  const hits = records.map(({ recid, created, title, authors, arxivId, citations }) => ({
    created: `${created}T00:00:00+00:00`,
    metadata: {
      control_number: recid,
      titles: [{ title }],
      arxiv_eprints: arxivId && [{ value: arxivId }],
      first_author: { full_name: familyFirst(authors[0]) },
      author_count: authors.length,
      citation_count: citations,
      citeable: true,
    },
  }));
  return searchReply(url, hits);
}

export const inspireLiterature: Hosts = (url, now) =>
  literatureReply(url, search(url.searchParams.get("q") ?? "", utcDay(now)));

/** As on INSPIRE, a paper has an entry only a few days after its announcement. */
export const inspireBibtex: Hosts = (url, now) => {
  const paper = lookUpPaper(url.pathname.replace("/api/arxiv/", ""), now - 2 * millisecondsInDay);
  if (!paper) return missingRecord();
  const year = new Date(paper.submittedAt).getUTCFullYear();
  const surname = familyFirst(paper.authors[0])
    .normalize("NFD")
    .replace(/,.*|\W/g, "");
  return textReply(
    "application/x-bibtex",
    `@article{${surname}:${year}s${paper.arxivId.slice(-3)},
    author = "${paper.authors.map((name) => familyFirst(name)).join(" and ")}",
    title = "{${paper.title}}",
    eprint = "${paper.arxivId}",
    archivePrefix = "arXiv",
    year = "${year}"
}\n`,
  );
};
