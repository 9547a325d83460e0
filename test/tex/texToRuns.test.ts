import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import katex from "katex";

import { compilableTex } from "../../src/tex/compilableTex";
import { plainText } from "../../src/tex/runs";
import { searchableText } from "../../src/tex/searchableText";
import { noteToRuns, texToPlainText, texToRuns } from "../../src/tex/texToRuns";
import { captureText, needsCaptures } from "../support/captures";
import { holds, mutationsOf } from "../support/property";

const tex = String.raw;
const reads = (source) => texToPlainText(source).replaceAll("\u2009", "");
const isFullyRendered = (source) => texToRuns(source).every((run) => !run.unparsed);

for (const [source, expected] of [
  [tex`$\sqrt{-g}\,R_{\mu\nu}$`, "√(−g) R_(μν)"],
  [tex`$\barν$ and $\bar\nu$`, "ν̄ and ν̄"],
  [tex`$\overline{MS}$`, "M̄S̄"],
  [tex`spin-$\frac12$`, "spin-1/2"],
  [tex`$\frac{1}{2}x$ and $\frac{1}{2x}$`, "(1/2)x and 1/(2x)"],
  [tex`$3\frac12$`, "3(1/2)"],
  [tex`${"$"}{a+b\over c}^2$`, "((a+b)/c)²"],
  [tex`$\frac{\frac{a}{b}}{c}$`, "(a/b)/c"],
  [tex`$\sqrt{2}x$ and $\sqrt{2x}$`, "√2 x and √(2x)"],
  [tex`$e^{-S_{E}}$`, "e^(−S_E)"],
  [tex`$\mathcal{N}=4$, $\mathbb{Z}_2$, $\mathfrak{g}$, {\cal H}`, "𝒩=4, ℤ₂, 𝔤, ℋ"],
  [tex`$a\not=b$, $\slashed{E}$`, "a≠b, E̸"],
  [tex`$5% \pm 1$`, "5%±1"],
  [tex`\(x^2\) and \begin{equation}y_1\end{equation}`, "x² and y₁"],
  [tex`\alpha_s and \bar D mesons`, "α_s and D̄ mesons"],
  [
    tex`M\"uller, {\v S}afr\'{a}nek, Mart\'{\i}n, M\o ller, Erd\H{o}s`,
    "Müller, Šafránek, Martín, Møller, Erdős",
  ],
  ["Mu\u0308ller", "Müller"],
  [tex`\emph{ab initio} at 95\% in {\it Planck} \& more`, "ab initio at 95% in Planck & more"],
  [tex`\texorpdfstring{$\theta$}{theta}--vacua`, "θ–vacua"],
  ["the set {1, 2} at z~2 costs $5 or $10", "the set {1, 2} at z~2 costs $5 or $10"],
  ["see https://example.org/~a--b", "see https://example.org/~a--b"],
]) {
  test(`${source} reads as ${expected}`, () =>
    assert.equal(reads(source), expected.normalize("NFC")));
}

test("variables are italic, operators upright and vectors bold", () => {
  const looks = texToRuns(tex`$\log x\mathbf{k}$`).map(({ text, italic, bold }) => [
    text.trim(),
    italic,
    bold,
  ]);
  assert.deepEqual(looks, [
    ["log", false, false],
    ["x", true, false],
    ["k", false, true],
  ]);
});

test("what cannot be read stays as its source, beside what can", () => {
  for (const source of [
    tex`$\mymacro{x}+1$`,
    tex`\mymacro{x}{y}`,
    tex`$x^$`,
    "an open $ sign",
    "a {brace",
    tex`$\href{a}{b}$`,
    "end\\",
  ]) {
    assert.equal(reads(tex`$\pi$ ` + source), `π ${source}`);
  }
});

test("TeX nested 50 deep is drawn, and 51 deep is shown as source", () => {
  const nested = (depth) => `$${"{".repeat(depth)}x${"}".repeat(depth)}$`;
  assert.equal(reads(nested(50)), "x");
  assert.equal(reads(nested(51)), nested(51));
});

test("one text's definitions neither hang the parser nor reach the next text", () => {
  assert.equal(isFullyRendered(tex`$\def\a{\a\a}\a$`), false);
  texToRuns(tex`$\gdef\pi{3}$`);
  assert.equal(reads(tex`$\pi$`), "π");
});

test("damaged TeX never throws, and the words before it survive", () => {
  const sample = tex`$\frac{a}{b^{2}}$ M\"uller {\it in} \(\sqrt{x}\) $\left(\bar\nu\right)$ \emph{end}`;
  return holds(
    fc.property(mutationsOf(sample, ["$", "{", "}", "\\", "^", "%"]), (text) =>
      reads(`intact ${text}`).startsWith("intact"),
    ),
    1000,
  );
});

test("prose without TeX is unchanged", () =>
  holds(
    fc.property(
      fc.stringMatching(/^[a-zA-Z0-9 .,;:()<>&%_^éα反]*$/),
      (text) => texToPlainText(text) === text,
    ),
  ));

test("in a note only the maths is read as TeX", () => {
  const typed = tex`the set {A} -- see C:\it~x, \$3 `;
  assert.equal(plainText(noteToRuns(typed + tex`$\alpha^2$ $`)), `${typed}α² $`);
});

test("every spelling of an accent is found by its plain letters", () => {
  for (const name of [tex`M\"uller`, "Müller", "Mu\u0308ller", "MÜLLER"])
    assert.match(searchableText(name), /muller/);
  assert.match(searchableText("AdS$_3$ and $γ$ rays"), /ads3.*gamma/);
});

test("the listing's half-converted maths is copied as TeX that compiles", () => {
  const copied = compilableTex(tex`$\sqrt{-g}\,R_{μν} \barνe 5%$`);
  assert.equal(copied, tex`$\sqrt{-g}\,R_{\mu\nu} \bar\nu e 5\%$`);
  assert.doesNotThrow(() => katex.renderToString(copied.slice(1, -1), { strict: "error" }));
  assert.equal(
    compilableTex(tex`γ rays \& a_b }`),
    tex`\ensuremath{\gamma} rays \& a\_b \textbraceright{}`,
  );
});

test("real titles and abstracts are fully rendered", needsCaptures, () => {
  const papers = captureText("arxiv/titles.jsonl")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  for (const [field, least] of Object.entries({
    title: 0.995,
    listingTitle: 0.995,
    abstract: 0.98,
  })) {
    const texts = papers.flatMap((paper) => paper[field] ?? []);
    const share = texts.filter(isFullyRendered).length / texts.length;
    assert.ok(share >= least, `${field}: ${share}`);
  }
});
