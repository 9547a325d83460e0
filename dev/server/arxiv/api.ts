import { versionedId } from "../../../src/model/arxivId";
import type { SamplePaper } from "../../samples/papers";
import { escapeMarkup, type Hosts, textReply } from "../hostReply";
import { lookUpPaper } from "./paperPages";

const element = (name: string, text: string | null): string =>
  text ? `<${name}>${escapeMarkup(text)}</${name}>` : "";

function entry(paper: SamplePaper): string {
  return `<entry>${element("id", `http://arxiv.org/abs/${versionedId(paper)}`)}${element("title", paper.title)}
    ${element("updated", new Date(paper.updatedAt).toISOString())}${element("published", new Date(paper.submittedAt).toISOString())}
    ${element("summary", paper.abstract)}${element("arxiv:comment", paper.comments)}
    ${element("arxiv:journal_ref", paper.journalRef)}${element("arxiv:doi", paper.doi)}
    <arxiv:primary_category term="${paper.primaryCategory}"/>
    ${paper.categories.map((code) => `<category term="${code}"/>`).join("")}
    ${paper.authors.map((name) => `<author>${element("name", name)}</author>`).join("")}</entry>`;
}

export const arxivApi: Hosts = (url, now) => {
  const papers = (url.searchParams.get("id_list") ?? "")
    .split(",")
    .flatMap((id) => lookUpPaper(id, now) ?? []);
  return textReply(
    "application/atom+xml",
    `<?xml version="1.0" encoding="UTF-8"?>
    <feed xmlns="http://www.w3.org/2005/Atom" xmlns:arxiv="http://arxiv.org/schemas/atom" xmlns:opensearch="http://a9.com/-/spec/opensearch/1.1/">
    <opensearch:totalResults>${papers.length}</opensearch:totalResults>${papers.map(entry).join("")}</feed>`,
  );
};
