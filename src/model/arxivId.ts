export type PaperRef = { arxivId: string; version: number | null };

const VERSIONED_ID = /^(\d{4}\.\d{4,5}|[a-z]+(?:-[a-z]+)?\/\d{7})(?:v([1-9]\d{0,2}))?$/;

/** Reads an id exactly as arXiv writes it, with or without a version. */
export function parseArxivId(text: string): PaperRef | null {
  const [, arxivId, version] = VERSIONED_ID.exec(text) ?? [];
  return arxivId ? { arxivId, version: version ? Number(version) : null } : null;
}

export function versionedId({ arxivId, version }: PaperRef): string {
  return version ? `${arxivId}v${version}` : arxivId;
}

/** Old ids hold a slash, which a file name cannot. */
export function idAsFileName(paper: PaperRef): string {
  return versionedId(paper).replace("/", "_");
}
