import { type Day, formatDay } from "../../../src/model/day";
import type { EntryKind, FeedEntry } from "../../../src/model/listing";
import { SUBJECTS } from "../../../src/model/subjects";
import { escapeMarkup } from "../hostReply";

const HEADINGS: Record<EntryKind, string> = {
  new: "New",
  cross: "Cross",
  replacement: "Replacement",
};

const nameOf = (code: string): string =>
  SUBJECTS.find((subject) => subject.code === code)?.name ?? code;

function field(className: string, descriptor: string, text: string | null): string {
  return text
    ? `<div class='${className}'><span class='descriptor'>${descriptor}:</span>\n ${escapeMarkup(text)}\n</div>`
    : "";
}

function row({ index, kind, paper }: FeedEntry): string {
  const id = paper.arxivId;
  const remark = {
    new: "",
    cross: `(cross-list from ${paper.primaryCategory})`,
    replacement: "(replaced)",
  }[kind];
  const html = paper.hasHtml
    ? `, <a href="https://arxiv.org/html/${id}v${paper.version}">html</a>`
    : "";
  const authors = paper.authors.map(
    (name) =>
      `<a href="https://arxiv.org/search/?searchtype=author&amp;query=${encodeURIComponent(name)}">${escapeMarkup(name)}</a>`,
  );
  return `<dt><a name='item${index}'>[${index}]</a> <a href ="/abs/${id}" title="Abstract" id="${id}">arXiv:${id}</a>
    ${remark} [<a href="/pdf/${id}">pdf</a>${html}]</dt>
    <dd><div class='meta'>
      ${field("list-title mathjax", "Title", paper.title)}
      <div class='list-authors'>${authors.join(", ")}</div>
      ${field("list-comments mathjax", "Comments", paper.comments)}
      ${field("list-journal-ref", "Journal-ref", paper.journalRef)}
      ${field("list-subjects", "Subjects", paper.categories.map((code) => `${nameOf(code)} (${code})`).join("; "))}
      <p class='mathjax'>${escapeMarkup(paper.abstract).replaceAll("\n", "<br>")}</p>
    </div></dd>`;
}

function sections(entries: FeedEntry[]): string {
  return Object.entries(HEADINGS)
    .map(([kind, heading]) => {
      const rows = entries.filter((entry) => entry.kind === kind).map(row);
      const title = `<h3>${heading} submissions (showing ${rows.length} of ${rows.length} entries)</h3>`;
      return rows.length > 0 ? `<dl id='articles'>${title}${rows.join("\n")}</dl>` : "";
    })
    .join("\n");
}

const page = (body: string): string =>
  `<!DOCTYPE html><html lang="en"><body><div id='dlpage'>${body}</div></body></html>`;

export function newListingMarkup(subject: string, day: Day, entries: FeedEntry[]): string {
  const total = `<div class='paging'>Total of ${entries.length} entries </div>`;
  return page(`<h1>${escapeMarkup(nameOf(subject))}</h1>
    <h3>Showing new listings for ${formatDay(day, "EEEE, d MMMM yyyy")}</h3>
    ${entries.length > 0 ? total + sections(entries) + total : "<p>No updates today.</p>"}`);
}

export function catchupMarkup(subject: string, day: Day, entries: FeedEntry[]): string {
  const date = formatDay(day, "EEE, dd MMM yyyy");
  return page(`<h1>Catchup results for ${escapeMarkup(nameOf(subject))} on ${date}</h1>
    Total of ${entries.length} entries for ${date}
    ${entries.length > 0 ? sections(entries) : `<p>No updates for ${date}.</p>`}`);
}
