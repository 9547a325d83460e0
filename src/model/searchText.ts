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

/** The form in which text is compared for search: no case and no accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[øłđıßæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? "");
}

export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

export function matchesWords(text: string, words: string[]): boolean {
  const folded = foldForSearch(text);
  return words.every((word) => folded.includes(word));
}
