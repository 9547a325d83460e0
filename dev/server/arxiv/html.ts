import { versionedId } from "../../../src/model/arxivId";
import { escapeMarkup, textReply } from "../hostReply";
import { errorPage, paperFile } from "./paperPages";

export const arxivHtml = paperFile((paper) =>
  paper.hasHtml
    ? textReply(
        "text/html",
        `<!DOCTYPE html><html><body><h1>${escapeMarkup(paper.title)}</h1><p>${escapeMarkup(paper.abstract)}</p></body></html>`,
      )
    : errorPage(`No HTML for '${versionedId(paper)}'`),
);
