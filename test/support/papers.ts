import { newIds } from "../../dev/samples/papers";

/** Sample papers whose version 2 is out by the tests' today. The last one's is a withdrawal. */
export const [REVISED_ID, UNREVISED_ID, NO_HTML_ID, , WITHDRAWN_ID] = newIds(
  "hep-th",
  "2026-12-10",
);

/** An invented paper, as a listing gives it. */
export function listedPaper(arxivId, fields = {}) {
  return {
    arxivId,
    version: 1,
    title: `Sample paper ${arxivId}`,
    abstract: "A sample abstract.",
    authors: ["Ada Sample"],
    primaryCategory: "hep-th",
    categories: ["hep-th"],
    comments: null,
    journalRef: null,
    hasHtml: true,
    ...fields,
  };
}

/** Numbered entries from rows such as "new 2701.00001". */
export function entriesOf(...rows) {
  return rows.map((row, place) => {
    const [kind, arxivId] = row.split(" ");
    return { index: place + 1, kind, paper: listedPaper(arxivId) };
  });
}

export const idNumbered = (number) => `2701.${String(number).padStart(5, "0")}`;

export function manyEntries(count, first = 1) {
  return entriesOf(
    ...Array.from({ length: count }, (_, place) => `new ${idNumbered(first + place)}`),
  );
}
