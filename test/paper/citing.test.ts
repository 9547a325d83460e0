import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { bibtexOf, referenceOf } from "../../src/paper/citing";
import { listedPaper } from "../support/papers";
import { holds } from "../support/property";

const paper = listedPaper("2701.00001", {
  title: "AdS$_3$ & 5% errors",
  authors: ["Zed", "Abe", "Moe"],
});

test("BibTeX escapes prose, keeps maths, and keeps the authors' order", () => {
  assert.equal(
    bibtexOf(paper),
    String.raw`@misc{zed2027ads35errors,
  title = {AdS$_3$ \& 5\% errors},
  author = {Zed and Abe and Moe},
  year = {2027},
  eprint = {2701.00001},
  archivePrefix = {arXiv},
  primaryClass = {hep-th},
  url = {https://arxiv.org/abs/2701.00001},
}`,
  );
});

test("a collaboration is one BibTeX name, and an old id gives its year", () => {
  assert.match(
    bibtexOf({ ...paper, arxivId: "hep-th/9711200", authors: ["LIGO and Virgo Collaborations"] }),
    /\{\{LIGO and Virgo Collaborations\}\},\n {2}year = \{1997\}/,
  );
});

test("no title can close its BibTeX field early", () =>
  holds(
    fc.property(fc.stringMatching(/^a[ab {}$%]*$/), (title) => {
      let depth = 0;
      const depths = bibtexOf({ ...paper, title })
        .split("\n")[1]
        .match(/[{}]/g)
        .map((brace) => (depth += brace === "{" ? 1 : -1));
      return depths.indexOf(0) === depths.length - 1;
    }),
    500,
  ));

test("a reference names authors, title, journal and id", () => {
  assert.equal(
    referenceOf({ ...paper, title: "OPE = QNM" }),
    'Zed, Abe, Moe, "OPE = QNM", arXiv:2701.00001 [hep-th]',
  );
  assert.equal(
    referenceOf({
      ...paper,
      title: "T",
      journalRef: "JHEP 1 (2027) 2",
      authors: Array(3000).fill("Zed"),
    }),
    'Zed et al., "T", JHEP 1 (2027) 2, arXiv:2701.00001 [hep-th]',
  );
});
