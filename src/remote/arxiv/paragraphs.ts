import { collapseSpaces } from "../../model/wording";

/** arXiv keeps an abstract as wrapped lines, in which an indented one starts a paragraph. */
export function unwrapParagraphs(abstract: string): string {
  return abstract
    .split(/\n[ \t]/)
    .map(collapseSpaces)
    .filter(Boolean)
    .join("\n");
}
