import { type PaperRef, versionedId } from "./arxivId";

const segment = (paper: PaperRef): string => encodeURIComponent(versionedId(paper));

/** The addresses through which one feature opens another. A null version means the latest. */
export const routes = {
  paper: (arxivId: string, version: number | null = null): string =>
    `/paper/${segment({ arxivId, version })}`,
  html: (paper: PaperRef): string => `/html/${segment(paper)}`,
  pdf: (paper: PaperRef, page?: number): string =>
    `/pdf/${segment(paper)}${page ? `?page=${page}` : ""}`,
  clip: (clipId: string): string => `/clip/${encodeURIComponent(clipId)}`,
  bundle: (bundleId: string): string => `/bundle/${encodeURIComponent(bundleId)}`,
  backups: "/backups",
};
