import { arxivAbstractPage } from "./arxiv/abstractPage";
import { arxivApi } from "./arxiv/api";
import { arxivHtml } from "./arxiv/html";
import { arxivListings } from "./arxiv/listings";
import { arxivPdf } from "./arxiv/pdf";
import { type Hosts, notFound } from "./hostReply";
import { inspireAuthors } from "./inspire/authors";
import { inspireBibtex, inspireLiterature } from "./inspire/literature";

const BY_PREFIX: [string, Hosts][] = [
  ["arxiv.org/list/", arxivListings],
  ["arxiv.org/catchup/", arxivListings],
  ["rss.arxiv.org/", arxivListings],
  ["arxiv.org/pdf/", arxivPdf],
  ["arxiv.org/html/", arxivHtml],
  ["arxiv.org/abs/", arxivAbstractPage],
  ["export.arxiv.org/", arxivApi],
  ["inspirehep.net/api/authors", inspireAuthors],
  ["inspirehep.net/api/literature", inspireLiterature],
  ["inspirehep.net/api/arxiv/", inspireBibtex],
];

/** Speaks the public hosts' own addresses and formats, from invented sample data. */
export const sampleHosts: Hosts = (url, now) => {
  const answer = BY_PREFIX.find(([prefix]) => (url.host + url.pathname).startsWith(prefix))?.[1];
  return answer ? answer(url, now) : notFound();
};
