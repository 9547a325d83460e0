import { abstractPageUrl } from "../../../src/model/arxivId";
import { utcDay } from "../../../src/model/day";
import { element, escapeMarkup, type Hosts, textReply } from "../hostReply";
import { errorPage, lookUpPaper } from "./paperPages";

const meta = (name: string, content: string): string =>
  `<meta name="citation_${name}" content="${escapeMarkup(content)}">`;
const slashed = (instant: number): string => utcDay(instant).replaceAll("-", "/");

export const arxivAbstractPage: Hosts = (url, now) => {
  const paper = lookUpPaper(url.pathname.replace("/abs/", ""), now);
  if (!paper) return errorPage("Article not found");
  return textReply(
    "text/html",
    `<!DOCTYPE html><html lang="en"><head><meta property="og:url" content="${abstractPageUrl(paper)}">
    ${meta("title", paper.title)}${paper.authors.map((name) => meta("author", name.replace(/(.*) (\S+)$/, "$2, $1"))).join("")}
    ${meta("date", slashed(paper.submittedAt))}${meta("online_date", slashed(paper.updatedAt))}${meta("abstract", paper.abstract)}
    </head><body>${paper.withdrawn ? '<span class="error">This paper has been withdrawn by its authors</span>' : ""}
    ${element("h1", paper.title)}${element("p", paper.abstract)}
    <table><tr><td>Comments:</td>${element("td", paper.comments)}</tr>
    <tr><td>Subjects:</td><td>${paper.categories.map((code) => `(${code})`).join("; ")}</td></tr></table></body></html>`,
  );
};
