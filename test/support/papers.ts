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
