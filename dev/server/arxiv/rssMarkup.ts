import { versionedId } from "../../../src/model/arxivId";
import { type Day, formatDay } from "../../../src/model/day";
import type { FeedEntry } from "../../../src/model/listing";
import { element } from "../hostReply";

function item({ kind, paper }: FeedEntry): string {
  const type = kind === "replacement" ? "replace" : kind;
  return `<item>${element("title", paper.title)}
    ${element("description", `arXiv:${versionedId(paper)} Announce Type: ${type} \nAbstract: ${paper.abstract}`)}
    ${element("guid", `oai:arXiv.org:${versionedId(paper)}`)}${paper.categories.map((code) => element("category", code)).join("")}
    ${element("arxiv:announce_type", type)}${element("dc:creator", paper.authors.join(", "))}</item>`;
}

export function rssMarkup(day: Day, entries: FeedEntry[]): string {
  return `<?xml version='1.0' encoding='UTF-8'?>
    <rss xmlns:arxiv="http://arxiv.org/schemas/atom" xmlns:dc="http://purl.org/dc/elements/1.1/" version="2.0"><channel>
    <pubDate>${formatDay(day, "EEE, dd MMM yyyy")} 00:00:00 -0500</pubDate>${entries.map(item).join("\n")}</channel></rss>`;
}
