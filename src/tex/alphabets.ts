type Alphabet = { capitals: number; digits?: number; exceptions: Record<string, string> };

// Unicode had these letters before it gained whole alphabets, and left holes where they would be.
const SCRIPT: Alphabet = {
  capitals: 0x1d49c,
  exceptions: {
    B: "ℬ",
    E: "ℰ",
    F: "ℱ",
    H: "ℋ",
    I: "ℐ",
    L: "ℒ",
    M: "ℳ",
    R: "ℛ",
    e: "ℯ",
    g: "ℊ",
    o: "ℴ",
  },
};

const ALPHABETS: Record<string, Alphabet> = {
  mathcal: SCRIPT,
  mathscr: SCRIPT,
  mathbb: {
    capitals: 0x1d538,
    digits: 0x1d7d8,
    exceptions: { C: "ℂ", H: "ℍ", N: "ℕ", P: "ℙ", Q: "ℚ", R: "ℝ", Z: "ℤ" },
  },
  mathfrak: { capitals: 0x1d504, exceptions: { C: "ℭ", H: "ℌ", I: "ℑ", R: "ℜ", Z: "ℨ" } },
};

/** A letter in a calligraphic, blackboard or Fraktur font, or the letter itself in any other. */
export function inAlphabet(letter: string, font: string): string {
  const alphabet = ALPHABETS[font];
  if (!alphabet) return letter;
  const code = letter.charCodeAt(0);
  if (/^\d$/.test(letter) && alphabet.digits)
    return String.fromCodePoint(alphabet.digits + Number(letter));
  if (!/^[a-z]$/i.test(letter)) return letter;
  return (
    alphabet.exceptions[letter] ??
    String.fromCodePoint(alphabet.capitals + (code < 97 ? code - 65 : code - 97 + 26))
  );
}
