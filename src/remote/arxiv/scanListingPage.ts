import { decodeHTML } from "entities/decode";

import { parseMarkup } from "../parseMarkup";

type RowField = "head" | "title" | "comments" | "journalRef" | "subjects" | "abstract";

export type ScannedRow = Partial<Record<RowField, string>> & { links: string[]; authors: string[] };
type ScannedSection = { heading: string; rows: ScannedRow[] };

/** A listing's raw text: each h3 with the finished rows under it, and all the text around them. */
type ScannedPage = { frame: string; sections: ScannedSection[] };

/** Stands for a `<br>` in scanned text, where line breaks are only white space. */
export const PARAGRAPH_MARK = "\0";

const FIELD_BY_CLASS = new Map<string, RowField | "authors">([
  ["list-title", "title"],
  ["list-authors", "authors"],
  ["list-comments", "comments"],
  ["list-journal-ref", "journalRef"],
  ["list-subjects", "subjects"],
  ["mathjax", "abstract"],
]);

export async function scanListingPage(html: string): Promise<ScannedPage> {
  const page: ScannedPage = { frame: "", sections: [] };
  let row: ScannedRow | null = null;
  let field: RowField | "authors" | undefined;
  let text = "";
  let link = { href: "", start: 0 };
  let inDescriptor = false;
  let headingStart = 0;

  function closeLink({ authors, links }: ScannedRow): void {
    const label = text.slice(link.start);
    if (field === "authors") authors.push(decodeHTML(label));
    else if (field === "head") links.push(link.href);
    // arXiv hides an address behind these words.
    else if (/^this \w+ URL$/.test(label)) text = text.slice(0, link.start) + link.href;
  }

  // Without entities to watch for the parser skips through text, and few fields have any to decode.
  await parseMarkup(
    html,
    { decodeEntities: false },
    {
      onopentag(name, attributes) {
        if (name === "dt") {
          row = { links: [], authors: [] };
          field = "head";
          text = "";
        } else if (name === "h3") headingStart = page.frame.length;
        else if (name === "a") link = { href: attributes.href ?? "", start: text.length };
        else if (name === "span") inDescriptor = attributes.class === "descriptor";
        else if (name === "br") text += PARAGRAPH_MARK;
        else if (name === "div" || name === "p") {
          field = FIELD_BY_CLASS.get(attributes.class?.split(" ")[0] ?? "");
          text = "";
        }
      },
      ontext(chunk) {
        if (!row) page.frame += chunk;
        else if (field && !inDescriptor) text += chunk;
      },
      onclosetag(name, implied) {
        if (name === "h3")
          page.sections.push({ heading: page.frame.slice(headingStart), rows: [] });
        if (!row) return;
        if (name === "a") closeLink(row);
        else if (name === "span") inDescriptor = false;
        else if (name === "dd") {
          // The parser closes what a cut-off page left open, and such a row is not whole.
          if (!implied) page.sections.at(-1)?.rows.push(row);
          row = null;
        } else if (name === "dt" || name === "div" || name === "p") {
          if (field && field !== "authors") row[field] = decodeHTML(text);
          field = undefined;
        }
      },
    },
  );
  return page;
}
