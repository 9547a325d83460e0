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
  return versionedId(paper).replace(/[^\w.-]/g, "_");
}

// Old ids may name a subject class, as in math.GT/0309136, which is no part of the id.
const OLD_ARCHIVE = String.raw`[a-z]{1,5}-[a-z]{2,5}|math|cs|nlin|physics`;
const YEAR_AND_MONTH = String.raw`\d\d(?:0[1-9]|1[0-2])`;
const ID_IN_TEXT = new RegExp(
  String.raw`(?:(?:^|[^\d.]|[a-z]\.)(${YEAR_AND_MONTH}\.\d{4,5})|\b(${OLD_ARCHIVE})(?:\.[a-z-]+)?[/_](${YEAR_AND_MONTH}\d{3}))(v[1-9]\d{0,2})?(?!\d)`,
  "g",
);

/** The papers that a pasted text names, by id, link or arXiv DOI, in any case. */
export function findArxivIds(text: string): PaperRef[] {
  const plain = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[‐-―−]/g, "-")
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, "")
    .replaceAll("%2f", "/")
    .replace(/%[\da-f]{2}/g, " ");
  const ids = [...plain.matchAll(ID_IN_TEXT)].map(
    ([, modern, archive, serial, version = ""]) => (modern ?? `${archive}/${serial}`) + version,
  );
  return [...new Set(ids)].flatMap((id) => parseArxivId(id) ?? []);
}

export function abstractPageUrl(paper: PaperRef): string {
  return `https://arxiv.org/abs/${versionedId(paper)}`;
}
