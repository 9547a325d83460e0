import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import type { PdfAnswers, PdfRequest } from "../services/pdfEngine";
import { drawClip, drawPage } from "./drawPage";
import { type ReadRange, withDocument } from "./openDocument";
import { pageText } from "./pageText";
import { readOutline } from "./readOutline";

type Answer = PdfAnswers[keyof PdfAnswers];

async function withPage<Result>(
  pdf: PDFDocumentProxy,
  number: number,
  work: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const page = await pdf.getPage(number);
  return work(page).finally(() => page.cleanup());
}

async function answer(pdf: PDFDocumentProxy, request: PdfRequest): Promise<Answer> {
  switch (request.kind) {
    case "count":
      return withPage(pdf, pdf.numPages, async () => pdf.numPages);
    case "outline":
      return readOutline(pdf);
    case "draw":
      return withPage(pdf, request.page, (page) => drawPage(page, request.box, request.region));
    case "capture":
      return withPage(pdf, request.page, async (page) => ({
        ...(await drawClip(page)),
        text: await pageText(page),
      }));
    case "texts":
      return Promise.all(request.pages.map((page) => withPage(pdf, page, pageText)));
  }
}

export function answerRequest(request: PdfRequest, readRange: ReadRange): Promise<Answer> {
  return withDocument(request.file, readRange, (pdf) => answer(pdf, request));
}
