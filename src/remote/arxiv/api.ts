import { type PaperRef, parseArxivId, versionedId } from "../../model/arxivId";
import { Failure } from "../../model/failure";
import type { Paper } from "../../model/paper";
import { searchWords } from "../../model/searchText";
import { canonicalSubjects } from "../../model/subjects";
import { collapseSpaces } from "../../model/wording";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { firstText, readXmlRecords, type XmlRecord } from "../xmlRecords";
import { unwrapParagraphs } from "./paragraphs";

const API = "https://export.arxiv.org/api/query";
const SEARCH_RESULTS = 30;
// arXiv indexes none of these, so requiring one would find nothing.
const STOP_WORDS = new Set(
  "a an and are as at be but by for if in into is it no not of on or such that the their then there these they this to was will with".split(
    " ",
  ),
);

const unreadable = (reason: string): Failure =>
  new Failure("unreadable", `arXiv's reply could not be read: ${reason}.`);

function paperFromEntry(entry: XmlRecord): Paper {
  const text = (tag: string): string => collapseSpaces(firstText(entry, tag));
  if (text("id").includes("/api/errors"))
    throw new Failure("status", `arXiv refused the request: ${text("summary")}.`);
  const paper = parseArxivId(text("id").split("/abs/")[1] ?? "");
  if (!paper?.version || !text("title")) throw unreadable("an entry lacks its id or title");
  const categories = canonicalSubjects([
    ...(entry.get("arxiv:primary_category") ?? []),
    ...(entry.get("category") ?? []),
  ]);
  return {
    ...paper,
    title: text("title"),
    abstract: unwrapParagraphs(firstText(entry, "summary")),
    authors: (entry.get("name") ?? []).map(collapseSpaces).filter((name) => name !== ":"),
    primaryCategory: categories[0] ?? "",
    categories,
    comments: text("arxiv:comment") || null,
    journalRef: text("arxiv:journal_ref") || null,
    doi: text("arxiv:doi") || null,
    submittedAt: Date.parse(text("published")) || null,
    updatedAt: Date.parse(text("updated")) || null,
    hasHtml: null,
    withdrawn: false,
  };
}

export async function parseApiPapers(xml: string): Promise<Paper[]> {
  const feed = await readXmlRecords(xml, "feed", "entry");
  if (!feed) throw unreadable("it is incomplete");
  return feed.records.map(paperFromEntry);
}

/** Null when the API does not know the paper, as happens for some hours after its announcement. */
export async function fetchApiPaper(
  remote: Remote,
  wanted: PaperRef,
  options: RequestOptions,
): Promise<Paper | null> {
  const papers = await parseApiPapers(
    bodyOf(await remote.text(`${API}?id_list=${versionedId(wanted)}&max_results=1`, options)),
  );
  return papers.find(({ arxivId }) => arxivId === wanted.arxivId) ?? null;
}

/** Papers with every word in their title or authors. */
export async function searchApi(
  remote: Remote,
  query: string,
  options: RequestOptions,
): Promise<Paper[]> {
  const terms = searchWords(query)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => `(ti:"${word}" OR au:"${word}")`);
  if (terms.length === 0) return [];
  const url = `${API}?search_query=${encodeURIComponent(terms.join(" AND "))}&max_results=${SEARCH_RESULTS}`;
  return parseApiPapers(bodyOf(await remote.text(url, options)));
}
