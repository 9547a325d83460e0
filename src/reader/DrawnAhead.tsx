import { useQuery } from "@tanstack/react-query";

import { usePageFrame } from "../hooks/usePageFrame";
import { useRuntime } from "../hooks/useRuntime";
import type { PdfFile } from "../services/pdfEngine";
import { READER_FOOT } from "./opening";
import { pageDrawing } from "./pageDrawing";

/** While it is mounted, a page that the reader is likely to show next is kept drawn. */
export function DrawnAhead({ file, page }: { file: PdfFile; page: number }): null {
  useQuery(pageDrawing(useRuntime(), { file, page, frame: usePageFrame(READER_FOOT) }, "ahead"));
  return null;
}
