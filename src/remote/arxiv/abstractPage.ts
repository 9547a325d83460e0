import { DomUtils, parseDocument } from "htmlparser2";

import { abstractPageUrl, type PaperRef, parseArxivId } from "../../model/arxivId";
import { Failure } from "../../model/failure";
import type { Paper } from "../../model/paper";
import { collapseSpaces } from "../../model/wording";
import { bodyOf, type Remote, type RequestOptions } from "../remote";
import { subjectCodesIn } from "./listingPage";
import { unwrapParagraphs } from "./paragraphs";

export function parseAbstractPage(html: string): Paper {
  const elements = DomUtils.findAll(() => true, parseDocument(html).children);
  const textOf = (element?: (typeof elements)[number] | null): string =>
    element ? collapseSpaces(DomUtils.textContent(element)) : "";
  const meta = (name: string): string[] =>
    elements
      .filter(({ attribs }) => (attribs.name ?? attribs.property) === name)
      .map(({ attribs }) => attribs.content ?? "");
  const date = (name: string): number | null =>
    Date.parse(meta(name)[0]?.replaceAll("/", "-") ?? "") || null;
  const tableValue = (label: string): string => {
    const cell = elements.find(
      (element) => element.name === "td" && textOf(element).startsWith(label),
    );
    return textOf(cell && DomUtils.nextElementSibling(cell));
  };

  const paper = parseArxivId(meta("og:url")[0]?.split("/abs/")[1] ?? "");
  const title = collapseSpaces(meta("citation_title")[0] ?? "");
  if (!paper?.version || !title)
    throw new Failure("unreadable", "arXiv's page for this paper could not be read.");
  const categories = subjectCodesIn(tableValue("Subjects"));
  return {
    ...paper,
    title,
    abstract: unwrapParagraphs(meta("citation_abstract")[0] ?? ""),
    authors: meta("citation_author").map((name) =>
      collapseSpaces(name.replace(/^([^,]*),(.*)/, "$2 $1")),
    ),
    primaryCategory: categories[0] ?? "",
    categories,
    comments: tableValue("Comments") || null,
    journalRef: tableValue("Journal") || null,
    doi: meta("citation_doi")[0] ?? null,
    submittedAt: date("citation_date"),
    updatedAt: date("citation_online_date"),
    hasHtml: elements.some(({ attribs }) => attribs.id === "latexml-download-link") || null,
    withdrawn: elements.some(
      (element) =>
        element.attribs.class === "error" &&
        textOf(element).startsWith("This paper has been withdrawn"),
    ),
  };
}

export async function fetchAbstractPage(
  remote: Remote,
  wanted: PaperRef,
  options: RequestOptions,
): Promise<Paper | null> {
  const reply = await remote.text(abstractPageUrl(wanted), options);
  return reply.status === 404 ? null : parseAbstractPage(bodyOf(reply));
}
