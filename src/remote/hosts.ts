export type Provider = "arXiv" | "INSPIRE";

export type HostPolicy = {
  provider: Provider;
  /** The rest between requests that someone is waiting for. */
  gapMs: number;
  /** The rest before an unattended request, and after the host has asked us to slow down. */
  slowGapMs: number;
  retriedStatuses: number[];
};

// arXiv's API also throttles with 406.
const ARXIV: HostPolicy = {
  provider: "arXiv",
  gapMs: 3000,
  slowGapMs: 15_000,
  retriedStatuses: [406, 429, 503],
};
const INSPIRE: HostPolicy = {
  provider: "INSPIRE",
  gapMs: 450,
  slowGapMs: 5000,
  retriedStatuses: [429, 502, 503, 504],
};

/** The only hosts that the app requests from. */
export const HOSTS: Record<string, HostPolicy> = {
  "arxiv.org": ARXIV,
  "export.arxiv.org": ARXIV,
  "rss.arxiv.org": ARXIV,
  "inspirehep.net": INSPIRE,
};
