import { scheduledDay } from "../../../src/model/announcements";
import { parseArxivId } from "../../../src/model/arxivId";
import { samplePaper, type SamplePaper } from "../../samples/papers";
import { escapeMarkup, type Hosts, textReply } from "../hostReply";

export function errorPage(heading: string, status: number = 404): Response {
  return textReply(
    "text/html",
    `<!DOCTYPE html><html><body><div id="content"><h1>${escapeMarkup(heading)}</h1></div></body></html>`,
    status,
  );
}

export function lookUpPaper(id: string, now: number): SamplePaper | null {
  const wanted = parseArxivId(id);
  return wanted && samplePaper(wanted.arxivId, scheduledDay(now), wanted.version);
}

/** Answers `/<folder>/<id>`, with arXiv's own refusals for unknown and withdrawn papers. */
export function paperFile(answer: (paper: SamplePaper) => Response | Promise<Response>): Hosts {
  return (url, now) => {
    const id = url.pathname.replace(/^\/\w+\//, "");
    const paper = lookUpPaper(id, now);
    if (!paper) return errorPage(`No document for '${id}'`);
    return paper.withdrawn ? errorPage(`${id} has been withdrawn`) : answer(paper);
  };
}
