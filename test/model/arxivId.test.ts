import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { findArxivIds, parseArxivId, versionedId } from "../../src/model/arxivId";
import { holds, mutationsOf } from "../support/property";

const found = (text) => findArxivIds(text).map(versionedId);

for (const [text, ...ids] of [
  ["arxiv.org/pdf/hep-th/9711200v2.pdf", "hep-th/9711200v2"],
  ["  ARXIV:2301.10000V3 ", "2301.10000v3"],
  ["Have you seen https://arxiv.org/html/0704.0001v1#S2?", "0704.0001v1"],
  ["https://doi.org/10.48550/arXiv.1207.7214", "1207.7214"],
  ["https://example.org/?u=arxiv.org%2Fabs%2Fsolv-int%2F9901001", "solv-int/9901001"],
  ["math.GT/0309136", "math/0309136"],
  ["hep‐th/9705147", "hep-th/9705147"],
  ["[1207.7214, 1207.7235].", "1207.7214", "1207.7235"],
  ["10.1016/j.physletb.2012.08.020 costs 9999.12345"],
]) {
  test(`"${text}" names ${ids.join(" and ") || "no paper"}`, () =>
    assert.deepEqual(found(text), ids));
}

test("an id is found in any link and sentence", () => {
  const ids = fc.stringMatching(
    /^(\d\d(0[1-9]|1[0-2])\.\d{4,5}|(hep-th|math|cond-mat|q-bio)\/\d\d0[1-9]\d{3})(v[1-9])?$/,
  );
  const forms = fc.constantFrom(
    "@",
    "arXiv:@",
    "https://arxiv.org/abs/@",
    "see arxiv.org/pdf/@.pdf, p. 4",
    "(www.arxiv.org/abs/@?context=hep-th).",
  );
  return holds(
    fc.property(ids, forms, (id, form) => assert.deepEqual(found(form.replace("@", id)), [id])),
    300,
  );
});

test("whatever is found in damaged text is a well-formed id", () =>
  holds(
    fc.property(
      mutationsOf("arxiv.org/abs/hep-th/9711200v2 and 2301.10000v12", [".", "/", "v", "0", "%"]),
      (text) => found(text).every(parseArxivId),
    ),
    500,
  ));
