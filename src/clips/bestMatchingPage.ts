import { foldForSearch } from "../model/searchText";

/** A revision often spreads one page over two, so the better half still counts. */
const LEAST_SHARE = 0.3;

/** Runs of three words. Numbers are left out, as equations and pages get renumbered. */
function phrasesOf(text: string): Set<string> {
  const words = foldForSearch(text).match(/\p{L}+/gu) ?? [];
  return new Set(
    words.slice(2).map((word, place) => `${words[place]} ${words[place + 1]} ${word}`),
  );
}

/** The page, from 1, that holds the most of the clipped page's phrases, or null when none holds enough. */
export function bestMatchingPage(clippedText: string, pageTexts: string[]): number | null {
  const wanted = phrasesOf(clippedText);
  const shared = pageTexts.map(
    (text) => [...phrasesOf(text)].filter((phrase) => wanted.has(phrase)).length,
  );
  const most = Math.max(0, ...shared);
  return most > LEAST_SHARE * wanted.size ? shared.indexOf(most) + 1 : null;
}
