import type { Run } from "./runs";

export const STROKE = "\u0338";

export const TEXT_ACCENTS: Record<string, string> = {
  "\\`": "\u0300",
  "\\'": "\u0301",
  "\\^": "\u0302",
  "\\~": "\u0303",
  "\\=": "\u0304",
  "\\u": "\u0306",
  "\\.": "\u0307",
  '\\"': "\u0308",
  "\\r": "\u030a",
  "\\H": "\u030b",
  "\\v": "\u030c",
  "\\d": "\u0323",
  "\\c": "\u0327",
  "\\k": "\u0328",
  "\\b": "\u0331",
};

const MATHS_ACCENTS: Record<string, string> = {
  ...TEXT_ACCENTS,
  "\\grave": "\u0300",
  "\\acute": "\u0301",
  "\\hat": "\u0302",
  "\\widehat": "\u0302",
  "\\tilde": "\u0303",
  "\\widetilde": "\u0303",
  "\\bar": "\u0304",
  "\\overline": "\u0304",
  "\\breve": "\u0306",
  "\\dot": "\u0307",
  "\\ddot": "\u0308",
  "\\dddot": "\u20db",
  "\\mathring": "\u030a",
  "\\check": "\u030c",
  "\\widecheck": "\u030c",
  "\\underline": "\u0332",
  "\\cancel": STROKE,
  "\\vec": "\u20d7",
  "\\overrightarrow": "\u20d7",
  "\\overleftarrow": "\u20d6",
  "\\overleftrightarrow": "\u20e1",
};

/** Marks every character under the accent, so that a wide one still shows how far it reaches. */
export function withAccent(runs: Run[], command: string): Run[] {
  const mark = MATHS_ACCENTS[command];
  if (!mark) throw new Error(`No combining mark for ${command}`);
  return runs.map((run) =>
    "text" in run
      ? {
          ...run,
          text: run.text.replace(/[^\s\p{M}\p{No}⁺⁻₊₋′]\p{M}*/gu, `$&${mark}`).normalize("NFC"),
        }
      : run,
  );
}
