import assert from "node:assert/strict";
import { test } from "node:test";

import { bestMatchingPage } from "../../src/clips/bestMatchingPage";
import { rejoinTypesetText } from "../../src/pdf/pageText";
import { findInPages } from "../../src/reader/findInPages";

test("hyphenated words and TeX's separate accents are rejoined", () => {
  assert.equal(
    rejoinTypesetText("renormal-\nisation of Yang-\nMills on K¨ahler\0space"),
    "renormalisation of Yang- Mills on Kahler space",
  );
});

test("find lists pages with a snippet, ignoring case, accents, ligatures and kinds of dash", () => {
  const matches = findInPages(
    ["nothing", "the ﬁnal Kähler–Ricci ﬂow, kahler-ricci again"],
    " KAHLER-ricci",
    10,
  );
  assert.deepEqual(matches, [
    {
      page: 2,
      count: 2,
      before: "the ﬁnal ",
      match: "Kähler–Ricci",
      after: " ﬂow, kahler-ricci again",
    },
  ]);
});

test("a clipped page is matched after a page is put in before it, and not when it is gone", () => {
  const [a, b, x] = [
    "we begin with the classical action of the model",
    "the one loop determinant is then found",
    "a referee asked for this page",
  ];
  const clipped = "the key equation (12) fixes the anomalous dimension at every order";
  const revised = "and the key equation (15) fixes the anomalous dimension at all orders";
  assert.equal(bestMatchingPage(clipped, [a, b, x, revised]), 4);
  assert.equal(bestMatchingPage(clipped, [a, b, x]), null);
  assert.equal(bestMatchingPage("", ["", a]), null);
});
