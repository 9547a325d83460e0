import { type PaperRef, versionedId } from "../../model/arxivId";
import { Failure, messageOf } from "../../model/failure";
import type { FileStore, Progress } from "../../services/files";
import type { Remote, RequestOptions } from "../remote";
import { refusalIn } from "./refusals";

const PDF_LIMIT_BYTES = 250e6;
const ERROR_PAGE_BYTES = 32_768;
const TRAILER_BYTES = 2048;

export type PdfRequestOptions = RequestOptions & { onProgress?(progress: Progress): void };

/** Downloads to `path`, and throws unless what arrived starts and ends as a PDF does. */
export async function downloadPdf(
  { remote, files }: { remote: Remote; files: FileStore },
  wanted: PaperRef,
  path: string,
  options: PdfRequestOptions,
): Promise<{ version: number | null; size: number }> {
  const { status, headers } = await remote
    .download(`https://arxiv.org/pdf/${versionedId(wanted)}`, path, {
      ...options,
      limitBytes: PDF_LIMIT_BYTES,
    })
    .catch((error) => {
      throw error instanceof Failure
        ? error
        : new Failure("interrupted", `The download stopped: ${messageOf(error)}`);
    });
  const size = (await files.size(path)) ?? 0;
  const textAt = async (start: number, end: number): Promise<string> =>
    size === 0
      ? ""
      : new TextDecoder().decode(
          await files.read(path, { start: Math.max(0, start), end: Math.min(size, end) }),
        );

  const head = await textAt(0, ERROR_PAGE_BYTES);
  if (status !== 200)
    throw refusalIn(head) ?? new Failure("status", `arXiv answered with an error (${status}).`);
  if (!head.slice(0, 1024).includes("%PDF-"))
    throw (
      refusalIn(head) ??
      new Failure("damaged", "What arrived is not a PDF. A Wi-Fi sign-in page may be in the way.")
    );
  if (!(await textAt(size - TRAILER_BYTES, size)).includes("%%EOF"))
    throw new Failure("damaged", "The download was cut off before the end of the file.");

  const namedVersion = /v(\d+)\.pdf/.exec(headers["content-disposition"] ?? "")?.[1];
  return { version: wanted.version ?? (Number(namedVersion) || null), size };
}
