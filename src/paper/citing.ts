import { abstractPageUrl } from "../model/arxivId";
import type { Paper } from "../model/paper";
import { foldForSearch } from "../model/searchText";
import { compilableTex } from "../tex/compilableTex";
import { texToPlainText } from "../tex/texToRuns";

const AUTHORS_IN_REFERENCE = 10;
const KEY_STOP_WORDS = new Set(
  "a an and as at by for from in is of on or the to via with".split(" "),
);

/** Authors, "Title", journal if any, arXiv:ID [category] */
export function referenceOf({
  authors,
  title,
  journalRef,
  arxivId,
  primaryCategory,
}: Paper): string {
  const names = authors.length > AUTHORS_IN_REFERENCE ? `${authors[0]} et al.` : authors.join(", ");
  return [
    texToPlainText(names),
    `"${compilableTex(title)}"`,
    journalRef,
    `arXiv:${arxivId} [${primaryCategory}]`,
  ]
    .filter(Boolean)
    .join(", ");
}

function yearOf({ arxivId, updatedAt }: Paper): number {
  if (updatedAt) return new Date(updatedAt).getUTCFullYear();
  const year = Number(/\d\d/.exec(arxivId)?.[0]);
  return year + (year > 90 ? 1900 : 2000);
}

const keyWords = (text: string): string[] =>
  text
    .split(" ")
    .map((word) => foldForSearch(texToPlainText(word)).replace(/[^a-z\d]/g, ""))
    .filter(Boolean);

function bibtexName(name: string): string {
  const isGroup = /\b(and|collaborations?|consortium|team|group)\b/i.test(name);
  return isGroup ? `{${compilableTex(name)}}` : compilableTex(name);
}

/** An entry in the form that arXiv's own export has. */
export function bibtexOf(paper: Paper): string {
  const { arxivId, authors, title, doi } = paper;
  const year = yearOf(paper);
  const titleWords = keyWords(title).filter((word) => !KEY_STOP_WORDS.has(word));
  const key = [keyWords(authors[0] ?? "").at(-1), year, ...titleWords.slice(0, 4)].join("");
  const fields = Object.entries({
    title: compilableTex(title),
    author: authors.map(bibtexName).join(" and "),
    year,
    eprint: arxivId,
    archivePrefix: "arXiv",
    primaryClass: paper.primaryCategory,
    doi: doi?.replace(/[{}]/g, ""),
    url: abstractPageUrl({ arxivId, version: null }),
  }).filter(([, value]) => value);
  return `@misc{${key},\n${fields.map(([name, value]) => `  ${name} = {${value}},\n`).join("")}}`;
}
