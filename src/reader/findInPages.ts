import { foldForSearch } from "../model/searchText";
import { collapseSpaces } from "../model/wording";

const CONTEXT = 50;

type PageMatch = {
  page: number;
  count: number;
  before: string;
  match: string;
  after: string;
};

/** Folding changes a text's length, so this finds where a folded offset falls in the original. */
function unfoldedOffset(text: string, foldedOffset: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (foldForSearch(text.slice(0, middle)).length < foldedOffset) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first `limit` pages that hold the phrase, whatever its case and accents, each with its first occurrence. */
export function findInPages(texts: string[], query: string, limit: number): PageMatch[] {
  const phrase = foldForSearch(collapseSpaces(query));
  const matches: PageMatch[] = [];
  for (const [index, text] of texts.entries()) {
    if (phrase === "" || matches.length === limit) break;
    const [lead = "", ...rest] = foldForSearch(text).split(phrase);
    if (rest.length === 0) continue;
    const [start, end] = [
      unfoldedOffset(text, lead.length),
      unfoldedOffset(text, lead.length + phrase.length),
    ];
    matches.push({
      page: index + 1,
      count: rest.length,
      before: text.slice(Math.max(0, start - CONTEXT), start),
      match: text.slice(start, end),
      after: text.slice(end, end + CONTEXT),
    });
  }
  return matches;
}
