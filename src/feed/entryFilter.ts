import type { MergedEntry } from "../model/feedMerge";
import type { ListedPaper } from "../model/paper";
import { foldForSearch, searchWords } from "../model/searchText";
import { searchableText } from "../tex/searchableText";

const NUMBER_QUERY = /^\s*(?:([a-z][a-z.-]+)\s*)?[#[]?(\d{1,4})\]?\s*$/;
const folded = new WeakMap<ListedPaper, string>();

function textOf(paper: ListedPaper): string {
  const text =
    folded.get(paper) ??
    `${searchableText(paper.arxivId, paper.title, ...paper.authors)} ${foldForSearch(paper.abstract)}`;
  folded.set(paper, text);
  return text;
}

/** Keeps the entries with that listing number ("4", "gr-qc 4"), or else those that hold every word. */
export function entryFilter(
  query: string,
  entries: MergedEntry[],
): (entry: MergedEntry) => boolean {
  const [, code, digits] = NUMBER_QUERY.exec(query.toLowerCase()) ?? [];
  const hasNumber = (entry: MergedEntry): boolean =>
    [entry, ...entry.alsoListed].some(
      ({ subject, index }) => index === Number(digits) && (!code || subject.toLowerCase() === code),
    );
  if (digits && entries.some(hasNumber)) return hasNumber;
  const words = searchWords(query);
  return ({ paper }) => words.every((word) => textOf(paper).includes(word));
}
