import { scheduledDay } from "../../../src/model/announcements";
import { versionedId } from "../../../src/model/arxivId";
import { shiftDay } from "../../../src/model/day";
import { searchableText } from "../../../src/tex/searchableText";
import { neighboursOf, newIds, type SamplePaper } from "../../samples/papers";
import { element, type Hosts, textReply } from "../hostReply";
import { lookUpPaper } from "./paperPages";

/** Searches two weeks of the overlapping subjects for the query's quoted words. */
function search(query: string, now: number): SamplePaper[] {
  const words = [...query.matchAll(/ti:"(.+?)"/g)].map(([, word = ""]) => word);
  const days = Array.from({ length: 14 }, (_, back) => shiftDay(scheduledDay(now), -back));
  return days
    .flatMap((day) => neighboursOf("hep-th").flatMap((subject) => newIds(subject, day)))
    .flatMap((id) => lookUpPaper(id, now) ?? [])
    .filter(({ title, authors }) =>
      words.every((word) => searchableText(title, ...authors).includes(word)),
    );
}

function entry(paper: SamplePaper): string {
  return `<entry>${element("id", `http://arxiv.org/abs/${versionedId(paper)}`)}${element("title", paper.title)}
    ${element("updated", new Date(paper.updatedAt).toISOString())}${element("published", new Date(paper.submittedAt).toISOString())}
    ${element("summary", paper.abstract)}${element("arxiv:comment", paper.comments)}
    ${element("arxiv:journal_ref", paper.journalRef)}${element("arxiv:doi", paper.doi)}
    <arxiv:primary_category term="${paper.primaryCategory}"/>
    ${paper.categories.map((code) => `<category term="${code}"/>`).join("")}
    ${paper.authors.map((name) => `<author>${element("name", name)}</author>`).join("")}</entry>`;
}

export const arxivApi: Hosts = (url, now) => {
  const ids = url.searchParams.get("id_list")?.split(",");
  const found =
    ids?.flatMap((id) => lookUpPaper(id, now) ?? []) ??
    search(url.searchParams.get("search_query") ?? "", now);
  const papers = found.slice(0, Number(url.searchParams.get("max_results") ?? 10));
  return textReply(
    "application/atom+xml",
    `<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom" xmlns:arxiv="http://arxiv.org/schemas/atom" xmlns:opensearch="http://a9.com/-/spec/opensearch/1.1/">
    <opensearch:totalResults>${found.length}</opensearch:totalResults>${papers.map(entry).join("")}</feed>`,
  );
};
