export const NOTE_LIMIT = 5000;

export type Clip = {
  id: string;
  arxivId: string;
  /** The version that was clipped. It never changes. */
  version: number;
  pageNumber: number;
  /** The page as displayed, in PDF points: cropped and rotated. */
  pageWidth: number;
  pageHeight: number;
  pageImagePath: string;
  thumbnailPath: string;
  note: string;
  /** An edit past the limit, kept until the user shortens it. */
  overlongNote: string | null;
  createdAt: number;
  updatedAt: number;
};

export type ClippedPage = Pick<Clip, "arxivId" | "version" | "pageNumber">;

/** What the reader takes from a page: two JPEGs, its text and its size in points. */
export type PageCapture = {
  image: Uint8Array;
  thumbnail: Uint8Array;
  text: string;
  width: number;
  height: number;
};

/** The pixels that a thumbnail fits. */
export const THUMBNAIL_BOX = { width: 400, height: 560 };

/** Characters as people count them: an emoji or a calligraphic letter is one. */
export function noteLength(note: string): number {
  return Array.from(note.normalize("NFC")).length;
}
