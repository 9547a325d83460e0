import { findCloser, mathsSpanAt } from "./mathsSpan";

const GREEK_NAMES =
  `alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi pi rho sigma tau upsilon
  phi chi psi omega Gamma Delta Theta Lambda Xi Pi Sigma Upsilon Phi Psi Omega varsigma vartheta phi epsilon`.split(
    /\s+/,
  );
const GREEK_LETTERS = "αβγδεζηθικλμνξπρστυφχψωΓΔΘΛΞΠΣΥΦΨΩςϑϕϵ";
const GREEK = new RegExp(`[${GREEK_LETTERS}]`, "g");

const commandFor = (letter: string): string => `\\${GREEK_NAMES[GREEK_LETTERS.indexOf(letter)]}`;

function restoreMaths(maths: string): string {
  return maths
    .replace(
      GREEK,
      (letter, at) => commandFor(letter) + (/[a-z]/i.test(maths.charAt(at + 1)) ? " " : ""),
    )
    .replace(/\\?%/g, "\\%");
}

/** Undoes arXiv's conversion of Greek commands to letters, and escapes what TeX would trip over in prose. */
export function compilableTex(source: string): string {
  let tex = "";
  let openBraces = 0;
  for (let at = 0; at < source.length; at++) {
    const character = source.charAt(at);
    const span = character === "$" || character === "\\" ? mathsSpanAt(source, at) : null;
    if (span) {
      tex += restoreMaths(source.slice(at, span.end));
      at = span.end - 1;
    } else if (character === "\\") tex += `\\${source.charAt(++at) || "textbackslash{}"}`;
    else if (character === "{" && findCloser(source, at + 1, "}") < 0) tex += "\\textbraceleft{}";
    else if (character === "}" && openBraces === 0) tex += "\\textbraceright{}";
    else if ("&%#_$".includes(character)) tex += `\\${character}`;
    else if (character === "^") tex += "\\^{}";
    else if (GREEK_LETTERS.includes(character)) tex += `\\ensuremath{${commandFor(character)}}`;
    else {
      if (character === "{") openBraces++;
      if (character === "}") openBraces--;
      tex += character;
    }
  }
  return tex;
}
