import katex from "katex";

import { MACROS } from "./macros";

/** The parts of KaTeX's parse tree that we read. The tree is internal to KaTeX, so its version is pinned. */
export type MathNode =
  | { type: "mathord" | "textord" | "spacing"; mode: "math" | "text"; text: string }
  | { type: "atom"; family: string; text: string }
  | {
      type: "ordgroup" | "styling" | "sizing" | "color" | "hbox" | "pmb" | "operatorname";
      body: MathNode[];
    }
  | { type: "mclass"; mclass: string; body: MathNode[] }
  | { type: "text"; font?: string; body: MathNode[] }
  | { type: "font"; font: string; body: MathNode }
  | { type: "supsub"; base: MathNode | null; sup?: MathNode; sub?: MathNode }
  | {
      type: "genfrac";
      numer: MathNode;
      denom: MathNode;
      hasBarLine: boolean;
      leftDelim: string | null;
      rightDelim: string | null;
    }
  | { type: "sqrt"; body: MathNode; index: MathNode | null }
  | { type: "accent"; label: string; base: MathNode }
  | { type: "overline" | "underline" | "lap" | "raisebox" | "smash" | "vcenter"; body: MathNode }
  | { type: "enclose"; label: string; body: MathNode }
  | { type: "op"; symbol: boolean; name?: string; body?: MathNode[] }
  | { type: "leftright"; left: string; right: string; body: MathNode[] }
  | { type: "delimsizing" | "middle"; delim: string }
  | { type: "htmlmathml"; mathml: MathNode[] }
  | { type: "mathchoice"; text: MathNode[] }
  | { type: "xArrow"; label: string; body: MathNode; below: MathNode | null }
  | { type: "array"; body: MathNode[][]; colSeparationType?: string }
  | { type: "kern"; dimension: { number: number } }
  | { type: "cr" | "phantom" | "vphantom" | "internal" };

type MathMlNode = { text?: string; children?: MathMlNode[]; type?: string };

const internals = katex as unknown as {
  __parse(source: string, options: object): MathNode[];
  __renderToDomTree(source: string, options: object): MathMlNode;
  __defineMacro(name: string, meaning: string): void;
};

for (const [name, meaning] of MACROS) internals.__defineMacro(`\\${name}`, meaning);

/** Throws when KaTeX cannot read the source. */
export function parseMaths(source: string): MathNode[] {
  const prepared = source
    // To TeX a bare % starts a comment, which would drop the rest.
    .replace(/\\?%/g, "\\%")
    .replaceAll("{\\not}", "\\not ")
    .replace(/\\unicode\{x([\da-f]+)\}/gi, '{\\char"$1}')
    .replace(/\\(?:isotope|nuclide)\[(\w+)\]/g, "{}^{$1}\\mathrm");
  return internals.__parse(prepared, { strict: false });
}

function textOf({ text, type, children = [] }: MathMlNode): string {
  return type === "annotation" ? "" : (text ?? children.map(textOf).join(""));
}

const glyphs = new Map([
  ["-", "−"],
  ["*", "*"],
  ["\\ast", "*"],
  ["\\vert", "|"],
  ["\\mid", "|"],
]);

/** The character for a symbol's command. KaTeX keeps its table private, so each is learnt from its MathML. */
export function glyphOf(symbol: string): string {
  const known = glyphs.get(symbol);
  if (known !== undefined || !symbol.startsWith("\\")) return known ?? symbol;
  const source = symbol.startsWith("\\text") ? `\\text{${symbol}}` : symbol;
  const glyph = textOf(internals.__renderToDomTree(source, { output: "mathml", strict: false }));
  glyphs.set(symbol, glyph);
  return glyph;
}
