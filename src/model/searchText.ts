// Letters whose stroke or ligature Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};

/** More words than this narrow nothing further, and only slow the search. */
const WORD_LIMIT = 40;

/** The form in which text is compared for search: no case and no accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[‐-―−]/g, "-")
    .replace(/[\u0300-\u036f]|[øłđıßæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? "");
}

/** A query's words, without the quotes and punctuation around them. */
export function searchWords(query: string): string[] {
  return [...new Set(foldForSearch(query).match(/[\p{L}\p{N}]+(?:[./]\d+)*/gu))].slice(
    0,
    WORD_LIMIT,
  );
}
