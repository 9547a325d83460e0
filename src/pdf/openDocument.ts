// Runs pdf.js's worker code on this thread: a web view loaded from a file has no address for a worker.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { toByteArray } from "base64-js";
import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import type { PdfEngineProps, PdfFile } from "../services/pdfEngine";
import bundledData from "./bundledData.json";

export type ReadRange = PdfEngineProps["readRange"];
type OpenDocument = {
  file: PdfFile;
  task: PDFDocumentLoadingTask;
  onReadFailure?(error: unknown): void;
};

class BundledDataFactory {
  async fetch({ filename }: { filename: keyof typeof bundledData }): Promise<Uint8Array> {
    return toByteArray(bundledData[filename]);
  }
}

let current: OpenDocument | null = null;

function open(file: PdfFile, readRange: ReadRange): OpenDocument {
  const range = new PDFDataRangeTransport(file.size, null);
  const opened: OpenDocument = {
    file,
    task: getDocument({
      range,
      disableAutoFetch: true,
      disableStream: true,
      useSystemFonts: false,
      useWorkerFetch: false,
      BinaryDataFactory: BundledDataFactory,
      verbosity: VerbosityLevel.ERRORS,
    }),
  };
  range.requestDataRange = (start, end) => {
    readRange(file.path, start, end)
      .then((part) => range.onDataRange(start, toByteArray(part)))
      .catch((error) => opened.onReadFailure?.(error));
  };
  return opened;
}

function close(): void {
  current?.task.destroy().catch(() => {});
  current = null;
}

/** Runs work on a document. One stays open between jobs, and is read from its file only as far as they need. */
export async function withDocument<Result>(
  file: PdfFile,
  readRange: ReadRange,
  work: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  if (current?.file.path !== file.path || current.file.size !== file.size) close();
  const opened = (current ??= open(file, readRange));
  try {
    return await new Promise<Result>((resolve, reject) => {
      // pdf.js would wait for ever on a range that cannot be read.
      opened.onReadFailure = reject;
      opened.task.promise.then(work).then(resolve, reject);
    });
  } catch (error) {
    close();
    throw error;
  }
}
