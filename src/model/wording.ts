export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, " ").trim();
}

export function formatCount(count: number): string {
  return count.toLocaleString("en-US");
}

/** "1 paper", "1,200 papers". */
export function countOf(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} KB`;
  return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
}

/** The first few names, then how many are left out. */
export function foldAuthors(
  authors: string[],
  shown: number = authors.length > 3 ? 2 : 3,
  total: number = authors.length,
): string {
  const names = authors.slice(0, shown).join(", ");
  return total > shown ? `${names}\u00a0+${total - shown}` : names;
}

/** Joins the facts that are present with a middle dot. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}
