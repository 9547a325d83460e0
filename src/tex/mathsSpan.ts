const OPENER = /\$\$?|\\[([]|\\begin\{(equation|displaymath|math|align|eqnarray|gather)\*?\}/y;
const CLOSERS: Record<string, string> = { $: "$", $$: "$$", "\\(": "\\)", "\\[": "\\]" };

/** The offset of `closer` outside any braces opened from `start` on, or -1. */
export function findCloser(source: string, start: number, closer: string): number {
  let depth = 0;
  for (let at = start; at < source.length; at++) {
    const character = source[at];
    if (depth === 0 && character === closer[0] && source.startsWith(closer, at)) return at;
    if (character === "\\") at++;
    else if (character === "{") depth++;
    else if (character === "}" && --depth < 0) return -1;
  }
  return -1;
}

/** The maths that opens at this offset, and where it ends. */
export function mathsSpanAt(source: string, at: number): { maths: string; end: number } | null {
  OPENER.lastIndex = at;
  const [opener, environment] = OPENER.exec(source) ?? [];
  if (!opener) return null;
  const closer = CLOSERS[opener] ?? opener.replace("begin", "end");
  const close = findCloser(source, at + opener.length, closer);
  if (close < 0) return null;
  const maths = source.slice(at + opener.length, close);
  const end = close + closer.length;
  const isTwoPrices = /^\d[^\\^_]*\s$/.test(maths) && /\d/.test(source.charAt(end));
  if (isTwoPrices) return null;
  return { maths: environment ? `\\begin{aligned}${maths}\\end{aligned}` : maths, end };
}
