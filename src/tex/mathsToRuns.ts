import { STROKE, withAccent } from "./accents";
import { inAlphabet } from "./alphabets";
import { glyphOf, type MathNode, parseMaths } from "./parseMaths";
import { addRuns, addScripts, addText, plainText, type Run, THIN_SPACE } from "./runs";

type Setting = { font: string; bold: boolean; inScript: boolean };
/** Whether something that multiplies a node stands right before it, and right after it. */
type Neighbours = { before: boolean; after: boolean };
type NodeOf<Type> = Extract<MathNode, { type: Type }>;

const ALONE: Neighbours = { before: false, after: false };
const ONE_TERM = /^(?:[\d.]+|√?[^\s]\p{M}*|\([^()]*\))[\p{No}⁺⁻₊₋′]*$/u;

/** Throws when the source cannot be shown with its meaning intact. */
export function mathsToRuns(source: string): Run[] {
  const runs: Run[] = [];
  addList(runs, parseMaths(source), { font: "", bold: false, inScript: false }, ALONE);
  return runs;
}

function runsOf(node: MathNode | null | undefined, setting: Setting): Run[] {
  const runs: Run[] = [];
  if (node) addNode(runs, node, setting, ALONE);
  return runs;
}

function multiplies(node: MathNode, bracket: "open" | "close"): boolean {
  return node.type !== "atom" || node.family === bracket;
}

function isNamedOperator(node: MathNode | null): boolean {
  if (node?.type === "supsub") return isNamedOperator(node.base);
  return node?.type === "operatorname" || (node?.type === "op" && !node.symbol && !node.body);
}

function isNegation(node: MathNode | undefined): boolean {
  return (
    node?.type === "htmlmathml" &&
    node.mathml[0]?.type === "textord" &&
    node.mathml[0].text === STROKE
  );
}

function addList(runs: Run[], nodes: MathNode[], setting: Setting, outer: Neighbours): void {
  let negated = false;
  nodes.forEach((node, place) => {
    const [previous, next] = [nodes[place - 1], nodes[place + 1]];
    const before = previous ? multiplies(previous, "close") : outer.before;
    const after = next ? multiplies(next, "open") : outer.after;
    const family = node.type === "atom" && !setting.inScript ? node.family : "";
    const spaced = previous && next && (family === "rel" || (family === "bin" && before));
    const named = isNamedOperator(node);

    if (spaced || (named && previous && before)) addText(runs, THIN_SPACE);
    if (isNegation(node)) negated = true;
    else if (negated && node.type !== "kern") {
      addRuns(runs, withAccent(runsOf(node, setting), "\\cancel"));
      negated = false;
    } else addNode(runs, node, setting, { before, after });
    if (spaced || (next && (family === "punct" || (named && next.type !== "atom"))))
      addText(runs, THIN_SPACE);
  });
  if (negated) throw new Error("Nothing to negate");
}

/** Adds an operand, in brackets unless it is one number or symbol. */
function addOperand(runs: Run[], operand: Run[]): void {
  const bracketed = !ONE_TERM.test(plainText(operand.filter((run) => "text" in run)));
  if (bracketed) addText(runs, "(");
  addRuns(runs, operand);
  if (bracketed) addText(runs, ")");
}

function addDelimiter(runs: Run[], delimiter: string | null): void {
  if (delimiter && delimiter !== ".") addText(runs, glyphOf(delimiter));
}

function addScriptNodes(
  runs: Run[],
  above: MathNode | null | undefined,
  below: MathNode | null | undefined,
  setting: Setting,
): void {
  const small = { ...setting, inScript: true };
  addScripts(runs, runsOf(above, small), runsOf(below, small));
}

function addFraction(
  runs: Run[],
  node: NodeOf<"genfrac">,
  setting: Setting,
  { before, after }: Neighbours,
): void {
  // Written on one line, ½x would otherwise read as 1/(2x), and 3½ as 31/2.
  const bracketed = node.hasBarLine && (before || after);
  addDelimiter(runs, node.leftDelim ?? (bracketed ? "(" : null));
  if (node.hasBarLine) {
    addOperand(runs, runsOf(node.numer, setting));
    addText(runs, "/");
    addOperand(runs, runsOf(node.denom, setting));
  } else addScriptNodes(runs, node.numer, node.denom, setting);
  addDelimiter(runs, node.rightDelim ?? (bracketed ? ")" : null));
}

function addArray(
  runs: Run[],
  { body, colSeparationType }: NodeOf<"array">,
  setting: Setting,
): void {
  const betweenCells = colSeparationType === "align" ? "" : ", ";
  body.forEach((row, rowPlace) =>
    row.forEach((cell, cellPlace) => {
      addText(runs, cellPlace > 0 ? betweenCells : rowPlace > 0 ? "; " : "");
      addNode(runs, cell, setting, ALONE);
    }),
  );
}

function inFont(setting: Setting, font: string): Setting {
  if (font === "boldsymbol") return { ...setting, bold: true };
  return { ...setting, font, bold: setting.bold || font.endsWith("bf") };
}

function addNode(runs: Run[], node: MathNode, setting: Setting, neighbours: Neighbours): void {
  switch (node.type) {
    case "mathord":
    case "textord": {
      // KaTeX spells out a command that it refuses, such as \url, and drops its argument.
      if (node.text === "\\") throw new Error("Refused command");
      const { font, bold } = setting;
      const glyph = node.mode === "text" && node.text === "-" ? "-" : glyphOf(node.text);
      const italic = font
        ? /it$|emph$|mathnormal/.test(font)
        : node.type === "mathord" && !/[Α-Ω]/.test(glyph);
      return addText(runs, font ? inAlphabet(glyph, font) : glyph, { italic, bold });
    }
    case "atom":
      return addText(runs, glyphOf(node.text));
    case "spacing":
      return addText(runs, node.text.endsWith("break") ? "" : " ");
    case "cr":
      return addText(runs, " ");
    case "kern":
      return addText(runs, node.dimension.number > 0 ? THIN_SPACE : "");
    case "ordgroup":
    case "styling":
    case "sizing":
    case "color":
    case "hbox":
    case "pmb":
    case "mclass":
      return addList(runs, node.body, setting, neighbours);
    case "htmlmathml":
      return addList(runs, node.mathml, setting, neighbours);
    case "mathchoice":
      return addList(runs, node.text, setting, neighbours);
    case "lap":
    case "raisebox":
    case "smash":
    case "vcenter":
      return addNode(runs, node.body, setting, neighbours);
    case "operatorname":
      return addList(runs, node.body, inFont(setting, "mathrm"), neighbours);
    case "text":
      return addList(
        runs,
        node.body,
        node.font === "\\text" ? setting : inFont(setting, node.font ?? ""),
        neighbours,
      );
    case "font":
      return addNode(runs, node.body, inFont(setting, node.font), neighbours);
    case "supsub":
      if (node.base) addNode(runs, node.base, setting, { ...neighbours, after: true });
      return addScriptNodes(runs, node.sup, node.sub, setting);
    case "genfrac":
      return addFraction(runs, node, setting, neighbours);
    case "sqrt":
      addScriptNodes(runs, node.index, null, setting);
      addText(runs, "√");
      addOperand(runs, runsOf(node.body, setting));
      // The gap shows where the root ends.
      return addText(runs, neighbours.after ? " " : "");
    case "accent":
      return addRuns(runs, withAccent(runsOf(node.base, setting), node.label));
    case "enclose":
      return addRuns(runs, withAccent(runsOf(node.body, setting), node.label));
    case "overline":
    case "underline":
      return addRuns(runs, withAccent(runsOf(node.body, setting), `\\${node.type}`));
    case "op":
      if (!node.name) return addList(runs, node.body ?? [], setting, neighbours);
      return addText(runs, node.symbol ? glyphOf(node.name) : node.name.slice(1));
    case "leftright":
      addDelimiter(runs, node.left);
      addList(runs, node.body, setting, ALONE);
      return addDelimiter(runs, node.right);
    case "delimsizing":
    case "middle":
      return addDelimiter(runs, node.delim);
    case "xArrow":
      addText(runs, THIN_SPACE + glyphOf(node.label.replace("x", "")));
      addScriptNodes(runs, node.body, node.below, setting);
      return addText(runs, THIN_SPACE);
    case "array":
      return addArray(runs, node, setting);
    case "phantom":
    case "vphantom":
    case "internal":
      return;
    default:
      throw new Error("Maths with no one-line form");
  }
}
