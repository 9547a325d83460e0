import type { Look } from "./runs";

function table<Meaning>(rows: [names: string, meaning: Meaning][]): Map<string, Meaning> {
  return new Map(
    rows.flatMap(([names, meaning]) =>
      names.split(" ").map((name): [string, Meaning] => [`\\${name}`, meaning]),
    ),
  );
}

/** Commands for letters, which sit inside a word and so swallow the space after them. */
export const LETTERS = table(
  Object.entries({
    o: "ø",
    O: "Ø",
    l: "ł",
    L: "Ł",
    i: "ı",
    j: "ȷ",
    ss: "ß",
    aa: "å",
    ae: "æ",
    AE: "Æ",
    oe: "œ",
    OE: "Œ",
    dj: "đ",
    DJ: "Đ",
  }),
);

export const SIGNS = table([
  [", ; : \\ quad qquad newline par thinspace", " "],
  ["! - / @ xspace protect relax noindent", ""],
  ["textendash endash", "–"],
  ["textemdash emdash", "—"],
  ["textquotesingle", "'"],
  ["texttimes", "×"],
  ["textpm", "±"],
  ["textmu", "µ"],
  ["texttrademark", "™"],
  ["slash", "/"],
  ["AA", "Å"],
  ["ie", "i.e."],
  ["eg", "e.g."],
  ["etal", "et al."],
]);

/** Commands that set the look of their argument. */
export const WRAPPERS = table<Look>([
  ["emph textit textsl", { italic: true }],
  ["textbf", { bold: true }],
  ["text textrm textsf texttt textsc textup textnormal mbox hbox underline", {}],
]);

/** Commands that set the look of the rest of their group. */
export const SWITCHES = table<Look>([
  ["it em sl itshape", { italic: true }],
  ["bf bfseries", { bold: true }],
  ["rm upshape normalfont", { italic: false, bold: false }],
  ["sc sf tt scshape boldmath unboldmath small footnotesize large Large", {}],
]);

/** Their keys are all that a listing knows of what they point to. */
export const POINTERS = table([["cite citep citet ref eqref", true]]);
