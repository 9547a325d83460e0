export type Look = { italic?: boolean; bold?: boolean; unparsed?: boolean };
export type TextRun = Look & { text: string };
/** A superscript and a subscript on what comes before. Either may be empty. */
export type ScriptRun = { above: Run[]; below: Run[] };
export type Run = TextRun | ScriptRun;

/** The space that maths puts around a relation. */
export const THIN_SPACE = "\u2009";

const SCRIPT_SIGNS = "0123456789+−";
const RAISED = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻";
const LOWERED = "₀₁₂₃₄₅₆₇₈₉₊₋";

export function addText(
  runs: Run[],
  text: string,
  { italic = false, bold = false, unparsed = false }: Look = {},
): void {
  if (text === "") return;
  const last = runs[runs.length - 1];
  if (
    last &&
    "text" in last &&
    last.italic === italic &&
    last.bold === bold &&
    last.unparsed === unparsed
  )
    last.text += text;
  else runs.push({ text, italic, bold, unparsed });
}

export function addRuns(runs: Run[], more: Run[]): void {
  for (const run of more) {
    if ("text" in run) addText(runs, run.text, run);
    else runs.push(run);
  }
}

/** Uses Unicode's own raised and lowered forms where they exist, as those stay with their base at a line's end. */
export function addScripts(runs: Run[], above: Run[], below: Run[]): void {
  const raised = plainText(above);
  const lowered = plainText(below);
  if (/^(′+|∘)$/.test(raised)) {
    addText(runs, raised.replace("∘", "°"));
    addScripts(runs, [], below);
  } else if ((raised === "" || lowered === "") && /^[\d+−]*$/.test(raised + lowered)) {
    const forms = raised ? RAISED : LOWERED;
    addText(
      runs,
      (raised + lowered).replace(/./g, (sign) => forms.charAt(SCRIPT_SIGNS.indexOf(sign))),
    );
  } else runs.push({ above, below });
}

function spellScript(mark: string, script: Run[]): string {
  const text = plainText(script);
  return text.length > 1 && !/^\([^()]*\)$/.test(text) ? `${mark}(${text})` : text && mark + text;
}

/** Runs as one line of text, for where they cannot be drawn. */
export function plainText(runs: Run[]): string {
  let text = "";
  for (const run of runs)
    text += "text" in run ? run.text : spellScript("_", run.below) + spellScript("^", run.above);
  return text;
}
