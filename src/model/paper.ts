/** What a listing row says about a paper. */
export type ListedPaper = {
  arxivId: string;
  /** The latest version known. A listing gives it only beside an HTML link. */
  version: number | null;
  title: string;
  abstract: string;
  authors: string[];
  primaryCategory: string;
  categories: string[];
  comments: string | null;
  journalRef: string | null;
  hasHtml: boolean | null;
};

export type Paper = ListedPaper & {
  doi: string | null;
  submittedAt: number | null;
  updatedAt: number | null;
  withdrawn: boolean;
};

/** Enough for a row in a list. */
export type PaperSummary = { arxivId: string; title: string; byline: string };
